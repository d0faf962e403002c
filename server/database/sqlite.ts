import Database from 'better-sqlite3';
import {Kysely, SqliteDialect, type SqliteDatabase} from 'kysely';
import {join} from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Clock, Db, Store, Work} from './store';
import type {Tables} from './tables';

const LOCK_WAIT_MS = 15_000;
const KEPT_STATEMENTS = 500;

export const sqliteFileIn = (dataDir: string): string =>
  join(dataDir, 'club.sqlite');

export function openSqliteFile(file: string): Database.Database {
  const sqlite = new Database(file, {timeout: LOCK_WAIT_MS});
  sqlite.pragma('journal_mode = WAL');
  // A WAL file reopens at NORMAL, which does not fsync a commit.
  sqlite.pragma('synchronous = FULL');
  // Purged personal data must not linger in free pages.
  sqlite.pragma('secure_delete = ON');
  // A savepoint's journal would otherwise go through a temporary file.
  sqlite.pragma('temp_store = MEMORY');
  return sqlite;
}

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
}

/**
 * Writes that arrive in one turn of the event loop share a transaction and so
 * one fsync, with a savepoint each. None is answered before the commit.
 */
export function openSqliteStore(file: string, clock: Clock): Store {
  const sqlite = openSqliteFile(file);
  const database = keepingStatements(sqlite);
  const kysely = new Kysely<Tables>({dialect: new SqliteDialect({database})});
  const command = (text: string): unknown => database.prepare(text).run([]);
  let queue: QueuedWrite[] = [];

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

  async function commitQueue(db: Db): Promise<void> {
    const batch = queue;
    queue = [];
    try {
      command('begin immediate');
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
  }

  let lastCommit: Promise<void> = Promise.resolve();

  function write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: QueuedWrite['run'] = async scope => {
        const result = await work(scope);
        return () => resolve(result);
      };
      if (queue.push({run, reject}) === 1) {
        lastCommit = nextTurn()
          .then(() => kysely.connection().execute(commitQueue))
          .catch(error => queue.splice(0).forEach(late => late.reject(error)));
      }
    });
  }

  return {
    read: () => ({db: kysely, now: clock()}),
    write,
    writeFor: (_userId, work) => write(work),
    close: () => lastCommit.then(() => kysely.destroy()),
  };
}
