// Any part of a number or a name is the start of one of its suffixes, so with
// every suffix in an index a search is a range lookup, however large the club.
import {MIN_SEARCH_DIGITS} from '@boxing-club/contract/club-rules';
import {nameSuffixes, searchWords} from '@boxing-club/contract/name-search';
import {digitsIn} from '@boxing-club/contract/typed-input';
import {sql} from 'kysely';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';

const INDEXES = ['phoneSuffixes', 'nameSuffixes'] as const;
type Index = (typeof INDEXES)[number];
type IndexRow = Tables[Index];
type Suffix = IndexRow['suffix'];

export type Searchable = Pick<
  Tables['users'],
  'id' | 'phone' | 'firstName' | 'lastName'
>;

/** The suffixes that start with what was typed. */
interface Range {
  from: Suffix;
  to: Suffix;
}

/** Finds those who have a suffix in each of the ranges. */
export interface Lookup {
  index: Index;
  ranges: Range[];
}

const PHONE_DIGITS = 11;
const ABOVE_ANY_UTF8 = Buffer.from([0xff]);
const MOST_WORDS = 4;
const BATCH_SIZE = 120;

function suffixesIn(index: Index, user: Searchable): Suffix[] {
  if (index === 'nameSuffixes') {
    const name = `${user.firstName} ${user.lastName}`;
    return nameSuffixes(name).map(suffix => Buffer.from(suffix));
  }
  const digits = digitsIn(user.phone);
  return Array.from(
    {length: digits.length - MIN_SEARCH_DIGITS + 1},
    (_, start) => digits.slice(start),
  );
}

const rowsIn = (index: Index, user: Searchable): IndexRow[] =>
  suffixesIn(index, user).map(
    suffix => ({suffix, userId: user.id}) as IndexRow,
  );

/** For filling a database without the server. */
export const searchRowsOf = (user: Searchable): Array<[Index, IndexRow]> =>
  INDEXES.flatMap(index =>
    rowsIn(index, user).map((row): [Index, IndexRow] => [index, row]),
  );

export async function indexUser(db: Db, user: Searchable): Promise<void> {
  for (const index of INDEXES) {
    const rows = rowsIn(index, user);
    if (rows.length > 0) {
      await db.insertInto(index).values(rows).execute();
    }
  }
}

export async function unindexUser(db: Db, user: Searchable): Promise<void> {
  for (const index of INDEXES) {
    const suffixes = suffixesIn(index, user);
    if (suffixes.length > 0) {
      await db
        .deleteFrom(index)
        .where('suffix', 'in', suffixes)
        .where('userId', '=', user.id)
        .execute();
    }
  }
}

/** People dial 8 where the stored number has +7, so some digits read two ways. */
export const phoneLookups = (digits: string): Lookup[] =>
  [...new Set([digits, digits.replace(/^(8|007)(?=7)/, '7')])].map(part => ({
    index: 'phoneSuffixes',
    ranges: [{from: part, to: part.padEnd(PHONE_DIGITS, '9')}],
  }));

export const nameLookup = (typed: string): Lookup => ({
  index: 'nameSuffixes',
  ranges: searchWords(typed)
    .slice(0, MOST_WORDS)
    .map(word => Buffer.from(word))
    .map(from => ({from, to: Buffer.concat([from, ABOVE_ANY_UTF8])})),
});

/**
 * The ids of the whole club's matches, a batch at a time. Those whose number or
 * name ends with what was typed come first. An id may come more than once.
 */
export async function* matchingUserIds(
  db: Db,
  {index, ranges: [first, ...others]}: Lookup,
): AsyncGenerator<string[]> {
  // With `is true` PostgreSQL reads the range once, where a join would for each row.
  const alsoWithin = ({from, to}: Range) =>
    sql<boolean>`("userId" in ${db
      .selectFrom(index)
      .select('userId')
      .where('suffix', '>=', from)
      .where('suffix', '<=', to)}) is true`;
  let after = first && {suffix: first.from, userId: ''};
  while (first && after) {
    const {suffix, userId} = after;
    const rows: Array<{suffix: Suffix; userId: string}> = await db
      .selectFrom(index)
      .select(['suffix', 'userId'])
      .where(({eb, refTuple, tuple}) =>
        eb(refTuple('suffix', 'userId'), '>', tuple(suffix, userId)),
      )
      .where('suffix', '<=', first.to)
      .where(eb => eb.and(others.map(alsoWithin)))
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
