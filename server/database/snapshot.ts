import Database from 'better-sqlite3';
import {
  closeSync,
  fdatasyncSync,
  openSync,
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

const PAGES_AT_A_TIME = 64;
const REST_MS = 1;

/** Flushed a little at a time: one large flush at the end would hold up every scan's own. */
async function copyDatabase(
  source: Database.Database,
  draft: string,
): Promise<void> {
  const descriptor = openSync(draft, 'r+');
  const neverRaised = new Int32Array(
    new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
  );
  // Each page is read once.
  source.pragma('cache_size = 16');
  // One snapshot throughout. Without it the copy restarts at each write, and may never end.
  source.exec('begin; select count(*) from sqlite_schema');
  try {
    await source.backup(draft, {
      progress() {
        fdatasyncSync(descriptor);
        Atomics.wait(neverRaised, 0, 0, REST_MS);
        return PAGES_AT_A_TIME;
      },
    });
    fdatasyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Makes `folder` a whole data folder, also while the club is served. It blocks its thread. */
export async function copyDataFolder(
  dataDir: string,
  folder: string,
): Promise<void> {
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
    await copyDatabase(source, draft);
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
