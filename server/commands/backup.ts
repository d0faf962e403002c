import Database from 'better-sqlite3';
import {copyFileSync, existsSync, mkdirSync, renameSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {sqliteFileIn} from '../database/sqlite';
import {OperatorError} from '../errors/operator-error';
import {keyFileIn} from '../secrets';
import {StorageSettings, readSettings} from '../settings';

/** A backup is a whole data folder: restoring it is pointing `DATA_DIR` at a copy. */
export function backUp(target?: string): void {
  const {DATA_DIR, DATABASE_URL} = readSettings(StorageSettings, process.env);
  if (DATABASE_URL) {
    throw new OperatorError(
      `This club's data is in PostgreSQL: back it up with pg_dump, and keep a copy of ${keyFileIn(DATA_DIR)}.`,
    );
  }
  if (!existsSync(sqliteFileIn(DATA_DIR))) {
    throw new OperatorError(
      `There is no database in ${DATA_DIR}: set DATA_DIR as the server has it.`,
    );
  }
  const folder =
    target ??
    join('backups', new Date().toISOString().slice(0, 19).replaceAll(':', '-'));
  const copy = sqliteFileIn(folder);
  if ([copy, keyFileIn(folder)].some(existsSync)) {
    throw new OperatorError(
      `${folder} holds a club's data already: name a new folder.`,
    );
  }

  mkdirSync(folder, {recursive: true, mode: 0o700});
  // Named only once it is whole, so that a backup cut short is never taken for one.
  const draft = `${copy}.partial`;
  rmSync(draft, {force: true});
  const source = new Database(sqliteFileIn(DATA_DIR), {fileMustExist: true});
  source.pragma('synchronous = FULL');
  // One consistent snapshot. The page-by-page backup API restarts on each write, and may never end.
  source.prepare('vacuum into ?').run(draft);
  source.close();
  copyFileSync(keyFileIn(DATA_DIR), keyFileIn(folder));
  renameSync(draft, copy);
  console.log(`Backed up to ${folder}`);
}
