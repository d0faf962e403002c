import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Clock, Db, Store, Work} from './store';
import type {Tables} from './tables';

/** The advisory lock that stands for the whole club; any constant would do. */
const CLUB_LOCK = 7_701;
const CONNECT_WAIT_MS = 10_000;

/**
 * A member's write shares the club's lock and holds that member's row; any
 * other write holds the club's lock alone. Locks are always taken first and in
 * that order, so no two writes can deadlock.
 */
export function openPostgresStore(
  url: string,
  clock: Clock,
  onLostConnection: (error: Error) => void,
): Store {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_WAIT_MS,
    types,
  });
  // With no listener, a restart of PostgreSQL would end this process.
  pool.on('connect', client => client.on('error', onLostConnection));
  pool.on('error', () => {});
  const kysely = new Kysely<Tables>({dialect: new PostgresDialect({pool})});

  const locked = <Result>(
    lock: (db: Db) => Promise<unknown>,
    work: Work<Result>,
  ): Promise<Result> =>
    kysely.transaction().execute(async db => {
      await lock(db);
      return work({db, now: clock()});
    });

  return {
    read: () => ({db: kysely, now: clock()}),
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
    close: () => kysely.destroy(),
  };
}
