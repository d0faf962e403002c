import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import {DatabaseBusy} from '../errors/database-busy';
import {
  LOCK_WAIT_MS,
  type Db,
  type Store,
  type StoreOptions,
  type Work,
} from './store';
import type {Tables} from './tables';

/** The advisory lock that stands for the whole club; any constant would do. */
const CLUB_LOCK = 7_701;
const STATEMENT_MS = 5000;
const LOCK_NOT_AVAILABLE = '55P03';

const TIME_LIMITS: pg.PoolConfig = {
  connectionTimeoutMillis: LOCK_WAIT_MS,
  lock_timeout: LOCK_WAIT_MS,
  statement_timeout: STATEMENT_MS,
  // A process that freezes with the lock in hand loses it.
  idle_in_transaction_session_timeout: STATEMENT_MS,
  // For a server that has stopped answering, and so enforces nothing.
  query_timeout: STATEMENT_MS + LOCK_WAIT_MS,
};
const PATIENT_LIMITS: pg.PoolConfig = {connectionTimeoutMillis: 10_000};

const gaveUpWaiting = ({code, message}: Error & {code?: string}): boolean =>
  code === LOCK_NOT_AVAILABLE ||
  // The pool's own error has no code.
  message === 'timeout exceeded when trying to connect';

/**
 * A member's write shares the club's lock and holds that member's row; any
 * other write holds the club's lock alone. Locks are always taken first and in
 * that order, so no two writes can deadlock.
 */
export function openPostgresStore(
  url: string,
  {clock, patient}: StoreOptions,
  onLostConnection: (error: Error) => void,
): Store {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  function openPool(): Db {
    const pool = new pg.Pool({
      connectionString: url,
      types,
      ...(patient ? PATIENT_LIMITS : TIME_LIMITS),
    });
    // With no listener, a restart of PostgreSQL would end this process.
    pool.on('connect', client => client.on('error', onLostConnection));
    pool.on('error', () => {});
    return new Kysely<Tables>({dialect: new PostgresDialect({pool})});
  }

  // Two pools, so that writes which wait for a lock never take a read's connection.
  const [reads, writes] = [openPool(), openPool()];
  const inHand = new Set<Promise<unknown>>();

  async function locked<Result>(
    lock: (db: Db) => Promise<unknown>,
    work: Work<Result>,
  ): Promise<Result> {
    const written = writes.transaction().execute(async db => {
      await lock(db);
      return work({db, now: clock()});
    });
    inHand.add(written);
    try {
      return await written;
    } catch (error) {
      throw gaveUpWaiting(error as Error) ? new DatabaseBusy() : error;
    } finally {
      inHand.delete(written);
    }
  }

  return {
    read: () => ({db: reads, now: clock()}),
    write: work =>
      locked(
        db => sql`select pg_advisory_xact_lock(${CLUB_LOCK})`.execute(db),
        work,
      ),
    writeFor: (userId, work) =>
      locked(async db => {
        await sql`select pg_advisory_xact_lock_shared(${CLUB_LOCK})`.execute(
          db,
        );
        // Unlike FOR UPDATE, this lets other writes name the member in a foreign key.
        await db
          .selectFrom('users')
          .select('id')
          .where('id', '=', userId)
          .forNoKeyUpdate()
          .execute();
      }, work),
    async close() {
      await Promise.allSettled(inHand);
      await Promise.all([reads.destroy(), writes.destroy()]);
    },
  };
}
