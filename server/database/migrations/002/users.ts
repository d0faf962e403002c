import {nameSuffixes} from '@boxing-club/contract/name-search';
import type {Scope} from '../../store';
import type {Step} from '../step';

/** The index must spell names as the running release does, so its spelling is used. */
async function indexNames({db}: Scope): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName'])
    .where('deletedAt', 'is', null)
    .execute();
  for (const {id: userId, firstName, lastName} of users) {
    const rows = nameSuffixes(`${firstName} ${lastName}`).map(suffix => ({
      suffix: Buffer.from(suffix),
      userId,
    }));
    if (rows.length > 0) {
      await db.insertInto('nameSuffixes').values(rows).execute();
    }
  }
}

export const USER_STEPS: Step[] = [
  `create table "nameSuffixes" (
    suffix bytea not null, "userId" text not null references users,
    primary key (suffix, "userId"))`,
  indexNames,
  `create table "numberMoves" (
    id text primary key, "userId" text not null references users,
    "byUserId" text not null references users, at bigint not null, note text)`,
];
