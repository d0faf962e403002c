import Database from 'better-sqlite3';
import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {makePrivate} from '../secrets';

/** For the rare moments when even a read must wait, such as the recovery after a crash. */
export const OPENING_WAIT_MS = 15_000;
/** A commit that finds the WAL this long checkpoints it, and so lets it start again. */
export const WAL_PAGES = 8000;
const PAGE_BYTES = 4096;

export const sqliteFileIn = (dataDir: string): string =>
  join(dataDir, 'club.sqlite');

/** SQLite takes an empty file for a new database, and gives its side files the same mode. */
export function createPrivateFile(file: string): void {
  mkdirSync(dirname(file), {recursive: true, mode: 0o700});
  // Closing a descriptor of a database that is open would drop this process's locks on it.
  if (!existsSync(file)) {
    writeFileSync(file, '', {flag: 'a', mode: 0o600});
  }
}

export function openSqliteFile(file: string): Database.Database {
  createPrivateFile(file);
  ['', '-wal', '-shm'].forEach(side => makePrivate(file + side));
  const sqlite = new Database(file, {timeout: OPENING_WAIT_MS});
  sqlite.pragma('journal_mode = WAL');
  // A WAL file reopens at NORMAL, which does not fsync a commit.
  sqlite.pragma('synchronous = FULL');
  // Purged personal data must not linger in free pages.
  sqlite.pragma('secure_delete = ON');
  // A savepoint's journal would otherwise go through a temporary file.
  sqlite.pragma('temp_store = MEMORY');
  // Seldom, since a server checkpoints in a thread: a commit then finds little left to move.
  sqlite.pragma(`wal_autocheckpoint = ${WAL_PAGES}`);
  // The WAL outgrows that while a backup is read, and would keep the room.
  sqlite.pragma(`journal_size_limit = ${2 * WAL_PAGES * PAGE_BYTES}`);
  return sqlite;
}
