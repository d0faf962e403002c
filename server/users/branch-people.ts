import {sql} from 'kysely';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Db} from '../database/store';
import {matchingUserIds, type Lookup} from './search-index';

/** A booking, a seat or a check-in needs a pass at its branch, so a pass stands for them. */
const TIES = ['passes', 'orders', 'doorRefusals'] as const;

async function thoseOfBranch(
  db: Db,
  branchId: string,
  ids: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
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
  const theirs = new Set(rows.map(row => row.id));
  return ids.filter(id => theirs.has(id));
}

/** The ids of the first matches among a branch's own people. */
export async function findBranchPeople(
  db: Db,
  branchId: string,
  lookups: Lookup[],
  most: number,
): Promise<string[]> {
  const found = new Set<string>();
  for (const lookup of lookups) {
    for await (const ids of matchingUserIds(db, lookup)) {
      (await thoseOfBranch(db, branchId, ids)).forEach(id => found.add(id));
      if (found.size >= most) {
        return [...found].slice(0, most);
      }
      // A new branch of a large club looks through many strangers, and SQLite
      // runs on this thread: scans at the door go in between.
      await nextTurn();
    }
  }
  return [...found];
}
