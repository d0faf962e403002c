import {WAL_PAGES, openSqliteFile} from './sqlite-file';

const EVERY_MS = 200;
const HURRIED_MS = 2;

/**
 * Moves the WAL's pages into the main file until `stop` is raised. It blocks its
 * thread, and no writer. Left to SQLite, this is done inside some scan's commit.
 */
export function checkpointUntil(file: string, stop: Int32Array): void {
  const sqlite = openSqliteFile(file);
  try {
    let [pause, before] = [EVERY_MS, 0];
    while (Atomics.wait(stop, 0, 0, pause) === 'timed-out') {
      const [{log}] = sqlite.pragma('wal_checkpoint(PASSIVE)') as [
        {log: number},
      ];
      // A commit is about to take over, so as little as possible is left for it.
      pause = log > WAL_PAGES * 0.75 && log !== before ? HURRIED_MS : EVERY_MS;
      before = log;
    }
  } finally {
    sqlite.close();
  }
}
