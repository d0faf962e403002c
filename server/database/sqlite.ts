import type Database from 'better-sqlite3';
import {Kysely, SqliteDialect, type SqliteDatabase} from 'kysely';
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import {DatabaseBusy} from '../errors/database-busy';
import {OPENING_WAIT_MS, openSqliteFile} from './sqlite-file';
import {
  LOCK_WAIT_MS,
  type Db,
  type Store,
  type StoreOptions,
  type Work,
} from './store';
import type {Tables} from './tables';

export {openSqliteFile, sqliteFileIn} from './sqlite-file';

const KEPT_STATEMENTS = 500;
const LOCK_RETRY_MS = 3;

/** Kysely prepares each query anew; preparing costs more than most lookups. */
function keepingStatements(sqlite: Database.Database): SqliteDatabase {
  const kept = new Map<string, Database.Statement>();
  return {
    close: () => sqlite.close(),
    prepare(text) {
      let statement = kept.get(text);
      if (!statement) {
        if (kept.size === KEPT_STATEMENTS) {
          kept.clear();
        }
        statement = sqlite.prepare(text);
        kept.set(text, statement);
      }
      return statement;
    },
  };
}

interface QueuedWrite {
  /** Does the work, and gives the function that reports its result. */
  run: Work<() => void>;
  reject: (error: unknown) => void;
  givesUpAt: number;
}

/**
 * Writes that arrive in one turn of the event loop share a transaction and so
 * one fsync, with a savepoint each. None is answered before the commit.
 */
export function openSqliteStore(
  file: string,
  {clock, patient}: StoreOptions,
): Store {
  const sqlite = openSqliteFile(file);
  const database = keepingStatements(sqlite);
  const kysely = new Kysely<Tables>({dialect: new SqliteDialect({database})});
  const command = (text: string): unknown => database.prepare(text).run([]);
  let queue: QueuedWrite[] = [];

  /** SQLite's own wait for the lock would stop the whole process, reads included. */
  function tryToBegin(): boolean {
    sqlite.exec('pragma busy_timeout = 0');
    try {
      command('begin immediate');
      return true;
    } catch (error) {
      if ((error as {code?: string}).code?.startsWith('SQLITE_BUSY')) {
        return false;
      }
      throw error;
    } finally {
      sqlite.exec(`pragma busy_timeout = ${OPENING_WAIT_MS}`);
    }
  }

  async function runAlone(db: Db, queued: QueuedWrite): Promise<() => void> {
    command('savepoint one');
    const answer = await queued.run({db, now: clock()}).catch(error => {
      // A full disk or an I/O error ends the whole transaction.
      if (!sqlite.inTransaction) {
        throw error;
      }
      command('rollback to one');
      return () => queued.reject(error);
    });
    command('release one');
    return answer;
  }

  /** False if another process has the lock. */
  async function commitQueue(db: Db): Promise<boolean> {
    if (!tryToBegin()) {
      return false;
    }
    const batch = queue;
    queue = [];
    try {
      const answers: Array<() => void> = [];
      for (const queued of batch) {
        answers.push(await runAlone(db, queued));
      }
      command('commit');
      answers.forEach(answer => answer());
    } catch (error) {
      batch.forEach(queued => queued.reject(error));
      if (sqlite.inTransaction) {
        command('rollback');
      }
    }
    return true;
  }

  let draining: Promise<void> | null = null;

  async function drain(): Promise<void> {
    do {
      await nextTurn();
      try {
        if (!(await kysely.connection().execute(commitQueue))) {
          while (queue[0] && queue[0].givesUpAt <= performance.now()) {
            queue.shift()?.reject(new DatabaseBusy());
          }
          await sleep(LOCK_RETRY_MS);
        }
      } catch (error) {
        queue.splice(0).forEach(queued => queued.reject(error));
      }
    } while (queue.length > 0);
    draining = null;
  }

  function write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: QueuedWrite['run'] = async scope => {
        const result = await work(scope);
        return () => resolve(result);
      };
      const givesUpAt = patient ? Infinity : performance.now() + LOCK_WAIT_MS;
      queue.push({run, reject, givesUpAt});
      draining ??= drain();
    });
  }

  return {
    read: () => ({db: kysely, now: clock()}),
    write,
    writeFor: (_userId, work) => write(work),
    async close() {
      await draining;
      await kysely.destroy();
      // Kysely closes only a connection that it has used.
      sqlite.close();
    },
  };
}
