import Database from 'better-sqlite3';
import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {makePrivate} from '../secrets';

/** For the rare moments when even a read must wait, such as the recovery after a crash. */
export const OPENING_WAIT_MS = 15_000;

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
  return sqlite;
}
