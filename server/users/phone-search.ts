// Any part of a number is the start of one of its suffixes, so with every
// suffix in an index the search is a range lookup, however many members there are.
import {MIN_SEARCH_DIGITS} from '@boxing-club/contract/club-rules';
import {digitsIn} from '@boxing-club/contract/typed-input';
import type {Db} from '../database/store';

const MOST_FOUND = 20;
const PHONE_DIGITS = 11;

export function suffixesOf(phone: string): string[] {
  const digits = digitsIn(phone);
  return Array.from(
    {length: digits.length - MIN_SEARCH_DIGITS + 1},
    (_, start) => digits.slice(start),
  );
}

export async function indexPhone(
  db: Db,
  userId: string,
  phone: string,
): Promise<void> {
  const rows = suffixesOf(phone).map(suffix => ({suffix, userId}));
  await db.insertInto('phoneSuffixes').values(rows).execute();
}

export async function unindexPhone(
  db: Db,
  userId: string,
  phone: string,
): Promise<void> {
  await db
    .deleteFrom('phoneSuffixes')
    .where('suffix', 'in', suffixesOf(phone))
    .where('userId', '=', userId)
    .execute();
}

/** Numbers that end in these digits come first. */
export async function userIdsByPhonePart(
  db: Db,
  digits: string,
): Promise<string[]> {
  // People dial 8 where the stored number has +7.
  const readings = new Set([digits, digits.replace(/^(8|007)(?=7)/, '7')]);
  const userIds: string[] = [];
  for (const part of readings) {
    const rows = await db
      .selectFrom('phoneSuffixes')
      .select('userId')
      .where('suffix', '>=', part)
      .where('suffix', '<=', part.padEnd(PHONE_DIGITS, '9'))
      .orderBy('suffix')
      .limit(MOST_FOUND)
      .execute();
    userIds.push(...rows.map(row => row.userId));
  }
  return [...new Set(userIds)].slice(0, MOST_FOUND);
}
