// How a name or a number is matched at the desk. The server's index holds these spellings,
// so a change here needs a migration that fills `searchSuffixes` anew.
import {MIN_SEARCH_DIGITS} from './club-rules';
import {MIN_SEARCH_LETTERS} from './subjects/desk';
import {digitsIn, tidy} from './typed-input';

const LONGEST_MATCH = 24;
/** No word of a name starts with it, so a search by name finds no number. */
const NUMBER_MARK = '+';

/** What is typed for a Kazakh letter on a keyboard without it. Latin `i` and `ə` stand in too. */
const PLAIN_LETTERS: Record<string, string> = {
  ...{ә: 'а', ə: 'а', ғ: 'г', қ: 'к', ң: 'н', ө: 'о'},
  ...{ұ: 'у', ү: 'у', һ: 'х', і: 'и', i: 'и'},
};

const isLongEnough = (text: string): boolean =>
  text.length >= MIN_SEARCH_LETTERS;

const clipped = (text: string): string => text.slice(0, LONGEST_MATCH);

/** Dropping the marks turns ё into е. */
function plainWords(name: string): string[] {
  const plain = tidy(name)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/./gu, letter => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** What a search looks for, the most telling word first. */
export const searchWords = (typed: string): string[] =>
  plainWords(typed)
    .filter(isLongEnough)
    .map(clipped)
    .sort((one, other) => other.length - one.length);

/** Any part of a word is the start of one of these. */
export function nameSuffixes(name: string): string[] {
  const suffixes = plainWords(name).flatMap(word =>
    [...word].map((_, start, letters) => letters.slice(start).join('')),
  );
  return [...new Set(suffixes.filter(isLongEnough).map(clipped))];
}

/** The whole number comes first. */
export function numberSuffixes(phone: string): string[] {
  const digits = digitsIn(phone);
  return Array.from(
    {length: digits.length - MIN_SEARCH_DIGITS + 1},
    (_, start) => NUMBER_MARK + digits.slice(start),
  );
}

/** People dial 8 where the stored number has +7, so some digits read two ways. */
export const numberReadings = (digits: string): string[] =>
  [...new Set([digits, digits.replace(/^(8|007)(?=7)/, '7')])].map(
    reading => NUMBER_MARK + reading,
  );

export const searchSuffixes = (
  user: Record<'phone' | 'firstName' | 'lastName', string>,
): string[] => [
  ...numberSuffixes(user.phone),
  ...nameSuffixes(`${user.firstName} ${user.lastName}`),
];

/** Whether the name holds each of these search words. */
export function nameHolds(name: string, words: string[]): boolean {
  const plain = plainWords(name).join(' ');
  return words.every(word => plain.includes(word));
}
