import {sql} from 'kysely';
import {OperatorError} from '../errors/operator-error';
import {readClubValue, writeClubValue} from './club-values';
import {FIRST_RELEASE} from './migrations/001-first-release';
import type {Store} from './store';

/** A database's format version is the number of these that it has had. */
const MIGRATIONS: string[][] = [FIRST_RELEASE];

/**
 * Runs as one locked transaction, so processes may start together and a crash
 * leaves the old format whole. Kysely's own migrator does neither on SQLite.
 */
export function migrate(store: Store): Promise<void> {
  return store.write(async ({db}) => {
    await sql`create table if not exists "clubValues" (name text primary key, value text not null)`.execute(
      db,
    );
    const version = Number((await readClubValue(db, 'formatVersion')) ?? 0);
    if (version > MIGRATIONS.length) {
      throw new OperatorError(
        `The database has format ${version}, from a newer release; this one reads up to ${MIGRATIONS.length}.`,
      );
    }
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(db);
    }
    await writeClubValue(db, 'formatVersion', String(MIGRATIONS.length));
  });
}
