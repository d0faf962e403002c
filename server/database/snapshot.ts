import Database from 'better-sqlite3';
import {
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  statfsSync,
  writeFileSync,
} from 'node:fs';
import {OperatorError} from '../errors/operator-error';
import {keyFileIn} from '../secrets';
import {createPrivateFile, sqliteFileIn} from './sqlite-file';

/** A backup must never be what fills the disk under the club. */
const ROOM_TO_SPARE = 200 * 1024 * 1024;

/** Makes `folder` a whole data folder, also while the club is served. It blocks its thread. */
export function copyDataFolder(dataDir: string, folder: string): void {
  const file = sqliteFileIn(dataDir);
  // Named only once it is whole, so that a backup cut short is never taken for one.
  const draft = `${sqliteFileIn(folder)}.partial`;
  rmSync(draft, {force: true});
  createPrivateFile(draft);
  const source = new Database(file, {fileMustExist: true});
  try {
    const {bavail, bsize} = statfsSync(folder);
    if (bavail * bsize < statSync(file).size + ROOM_TO_SPARE) {
      throw new OperatorError(
        `The disk has no room for a backup in ${folder}.`,
      );
    }
    source.pragma('synchronous = FULL');
    // One consistent snapshot. The page-by-page backup API restarts on each write, and may never end.
    source.prepare('vacuum into ?').run(draft);
    writeFileSync(keyFileIn(folder), readFileSync(keyFileIn(dataDir)), {
      mode: 0o600,
      flush: true,
    });
    renameSync(draft, sqliteFileIn(folder));
  } finally {
    source.close();
    rmSync(draft, {force: true});
  }
}
