// Any part of a number or a name is the start of one of its suffixes. Each branch
// lists its own people's, so a search is a range lookup, however large the club.
import {
  numberSuffixes,
  searchSuffixes,
} from '@boxing-club/contract/name-search';
import {everyBranchId} from '../database/queries';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';

type IndexRow = Tables['searchSuffixes'];

export type Searchable = Pick<
  Tables['users'],
  'id' | 'phone' | 'firstName' | 'lastName'
>;

const ABOVE_ANY_UTF8 = Buffer.from([0xff]);
const BATCH_SIZE = 25;

export const searchRowsOf = (user: Searchable, branchId: string): IndexRow[] =>
  searchSuffixes(user).map(suffix => ({
    branchId,
    suffix: Buffer.from(suffix),
    userId: user.id,
  }));

/** The whole number is one of a user's suffixes, so its rows tell where they are listed. */
async function branchesListing(db: Db, user: Searchable): Promise<string[]> {
  const [wholeNumber = ''] = numberSuffixes(user.phone);
  const rows = await db
    .selectFrom('searchSuffixes')
    .select('branchId')
    .where('branchId', 'in', everyBranchId(db))
    .where('suffix', '=', Buffer.from(wholeNumber))
    .where('userId', '=', user.id)
    .execute();
  return rows.map(row => row.branchId);
}

/** For whatever ties a user to a branch: their home, an order or a refusal there. */
export async function listAtBranch(
  db: Db,
  userId: string,
  branchId: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'phone', 'firstName', 'lastName'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (user && !(await branchesListing(db, user)).includes(branchId)) {
    await db
      .insertInto('searchSuffixes')
      .values(searchRowsOf(user, branchId))
      .execute();
  }
}

/** Gives the branches that listed them. */
export async function unindexUser(db: Db, user: Searchable): Promise<string[]> {
  const branchIds = await branchesListing(db, user);
  const suffixes = searchSuffixes(user).map(suffix => Buffer.from(suffix));
  for (const branchId of branchIds) {
    await db
      .deleteFrom('searchSuffixes')
      .where('branchId', '=', branchId)
      .where('suffix', 'in', suffixes)
      .where('userId', '=', user.id)
      .execute();
  }
  return branchIds;
}

/**
 * Those listed at the branch with a suffix that starts with `part`, a batch at a
 * time. Those whose number or name ends with it come first. An id may repeat.
 */
export async function* listedUserIds(
  db: Db,
  branchId: string,
  part: string,
): AsyncGenerator<string[]> {
  const from = Buffer.from(part);
  let after: Omit<IndexRow, 'branchId'> | undefined = {
    suffix: from,
    userId: '',
  };
  while (after) {
    const {suffix, userId} = after;
    const rows: Array<Omit<IndexRow, 'branchId'>> = await db
      .selectFrom('searchSuffixes')
      .select(['suffix', 'userId'])
      .where('branchId', '=', branchId)
      .where(({eb, refTuple, tuple}) =>
        eb(refTuple('suffix', 'userId'), '>', tuple(suffix, userId)),
      )
      .where('suffix', '<=', Buffer.concat([from, ABOVE_ANY_UTF8]))
      .orderBy('suffix')
      .orderBy('userId')
      .limit(BATCH_SIZE)
      .execute();
    if (rows.length > 0) {
      yield rows.map(row => row.userId);
    }
    after = rows[BATCH_SIZE - 1];
  }
}
