import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {copyDataFolder} from '../database/snapshot';
import {sqliteFileIn} from '../database/sqlite';
import {OperatorError} from '../errors/operator-error';
import {keyFileIn} from '../secrets';
import {StorageSettings, readSettings} from '../settings';

/** A backup is a whole data folder: restoring it is pointing `DATA_DIR` at a copy. */
export async function backUp(target?: string): Promise<void> {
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

  await copyDataFolder(DATA_DIR, folder);
  console.log(`Backed up to ${folder}`);
}
