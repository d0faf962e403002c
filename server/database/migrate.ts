import {sql} from 'kysely';
import {OperatorError} from '../errors/operator-error';
import {readClubValue, writeClubValue} from './club-values';
import {FIRST_RELEASE} from './migrations/001-first-release';
import {SECOND_RELEASE} from './migrations/002';
import type {Step} from './migrations/step';
import type {Store} from './store';

/** A database's format version is the number of these that it has had. */
export const MIGRATIONS: Step[][] = [FIRST_RELEASE, SECOND_RELEASE];

/**
 * Runs as one locked transaction, so processes may start together and a crash
 * leaves the old format whole. Kysely's own migrator does neither on SQLite.
 */
export function migrate(
  store: Store,
  migrations: Step[][] = MIGRATIONS,
): Promise<void> {
  return store.write(async scope => {
    const {db} = scope;
    await sql`create table if not exists "clubValues" (name text primary key, value text not null)`.execute(
      db,
    );
    const version = Number((await readClubValue(db, 'formatVersion')) ?? 0);
    if (version > migrations.length) {
      throw new OperatorError(
        `The database has format ${version}, from a newer release; this one reads up to ${migrations.length}.`,
      );
    }
    for (const step of migrations.slice(version).flat()) {
      await (typeof step === 'string'
        ? sql.raw(step).execute(db)
        : step(scope));
    }
    await writeClubValue(db, 'formatVersion', String(migrations.length));
  });
}
