import {searchSuffixes} from '@boxing-club/contract/name-search';
import {sql} from 'kysely';
import type {Scope} from '../../store';
import type {Step} from '../step';

type Tie = Record<
  'branchId' | 'userId' | 'phone' | 'firstName' | 'lastName',
  string
>;

/** The index must spell names as the running release does, so its spelling is used. */
async function listEachBranchsPeople({db}: Scope): Promise<void> {
  const ties = await sql<Tie>`
    select "branchId", "userId", phone, "firstName", "lastName" from users join (
      select "homeBranchId" as "branchId", id as "userId" from users where "homeBranchId" is not null
      union select "branchId", "userId" from orders
      union select "branchId", "userId" from "doorRefusals"
    ) tie on "userId" = users.id where "deletedAt" is null`.execute(db);
  for (const {branchId, userId, ...user} of ties.rows) {
    const rows = searchSuffixes(user).map(suffix => ({
      branchId,
      suffix: Buffer.from(suffix),
      userId,
    }));
    await db.insertInto('searchSuffixes').values(rows).execute();
  }
}

export const USER_STEPS: Step[] = [
  'drop table "phoneSuffixes"',
  `create table "searchSuffixes" (
    "branchId" text not null, suffix bytea not null,
    "userId" text not null references users,
    primary key ("branchId", suffix, "userId"))`,
  listEachBranchsPeople,
  `create table "numberMoves" (
    id text primary key, "userId" text not null references users,
    "byUserId" text not null references users, at bigint not null, note text)`,
];
