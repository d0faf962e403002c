import type {Kysely} from 'kysely';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

/** Epoch milliseconds. The server's only source of "now". */
export type Clock = () => number;

/** What a rule runs against. In a write, `now` is read after the lock is held. */
export interface Scope {
  db: Db;
  now: number;
}

/** A write gives up after this long, in time for the app's next resend. */
export const LOCK_WAIT_MS = 2000;

export interface StoreOptions {
  clock: Clock;
  /** For start-up, where a migration, perhaps another process's, may take minutes. */
  patient?: boolean;
}

export type Work<Result> = (scope: Scope) => Promise<Result>;

/**
 * A write is a transaction that settles once it is on disk, and is rolled back
 * if its work throws. The work must use its own scope and call no provider. One
 * that cannot get its lock in time does nothing, and throws `DatabaseBusy`.
 */
export interface Store {
  read(): Scope;
  /** Runs while nothing else writes, in any process. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** For work that changes this member's rows only: other members' may run beside it. */
  writeFor<Result>(userId: string, work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}
