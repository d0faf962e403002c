import {nameHolds} from '@boxing-club/contract/name-search';
import {sql} from 'kysely';
import type {Db} from '../database/store';
import {listedUserIds} from './search-index';
import {CONTACT_COLUMNS, memberNameOf, type ContactRow} from './users';

type FoundUser = ContactRow & {id: string};

/** A booking, a seat or a check-in needs a pass at its branch, so a pass stands for them. */
const TIES = ['passes', 'orders', 'doorRefusals'] as const;

/** The index keeps someone whose home has moved or whose refusal has been forgotten. */
async function thoseOfBranch(
  db: Db,
  branchId: string,
  ids: string[],
): Promise<FoundUser[]> {
  const rows = await db
    .selectFrom('users')
    .select(['id', ...CONTACT_COLUMNS])
    .where('id', 'in', ids)
    .where(eb =>
      eb.or([
        eb('homeBranchId', '=', branchId),
        ...TIES.map(table =>
          eb.exists(
            eb
              .selectFrom(`${table as 'passes'} as tie`)
              .select('tie.id')
              .whereRef('tie.userId', '=', 'users.id')
              // As an expression, so that the member's index is taken and not the branch's.
              .where(sql`${sql.ref('tie.branchId')} || ''`, '=', branchId),
          ),
        ),
      ]),
    )
    .execute();
  return rows.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

/** The first of a branch's own people who match any of `parts`, with all of `words` in their name. */
export async function findBranchPeople(
  db: Db,
  branchId: string,
  {parts, words}: {parts: string[]; words: string[]},
  most: number,
): Promise<FoundUser[]> {
  const found = new Map<string, FoundUser>();
  for (const part of parts) {
    for await (const ids of listedUserIds(db, branchId, part)) {
      for (const user of await thoseOfBranch(db, branchId, ids)) {
        if (nameHolds(memberNameOf(user), words)) {
          found.set(user.id, user);
        }
      }
      if (found.size >= most) {
        return [...found.values()].slice(0, most);
      }
    }
  }
  return [...found.values()];
}
