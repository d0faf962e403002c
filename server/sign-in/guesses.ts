// Wrong codes, and the locks that they set off. One that is dated in the future
// was made while the clock was wrong, and is ignored.
import {CLOCK_SLACK} from '@boxing-club/contract/club-rules';
import {DAY, MINUTE} from '@boxing-club/contract/club-time';
import {chore} from '../database/chore';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal, waitUntil} from '../errors/refusal';

const IN_A_ROW = 5;
const LOCKOUT = 15 * MINUTE;
const REMEMBERED = 30 * DAY;
const QUOTAS = [
  {most: 15, within: DAY},
  {most: 50, within: REMEMBERED},
];

type Guess = Tables['wrongGuesses'];

/** Newest first. */
const guessesOf = ({db, now}: Scope, phoneKey: string): Promise<Guess[]> =>
  db
    .selectFrom('wrongGuesses')
    .selectAll()
    .where('phoneKey', '=', phoneKey)
    .where('at', '>', now - REMEMBERED)
    .where('at', '<=', now + CLOCK_SLACK)
    .orderBy('at', 'desc')
    .execute();

export async function requireUnlocked(
  scope: Scope,
  phoneKey: string,
): Promise<void> {
  const guesses = await guessesOf(scope, phoneKey);
  const until = Math.max(...guesses.map(guess => guess.lockedUntil));
  if (until > scope.now) {
    throw new Refusal('locked_out', waitUntil(until, scope.now));
  }
}

export async function endRunOfGuesses(db: Db, phoneKey: string): Promise<void> {
  await db
    .updateTable('wrongGuesses')
    .set({inRun: 0})
    .where('phoneKey', '=', phoneKey)
    .execute();
}

/** With no tries left, the number is locked until `lockedUntil`. */
export async function countWrongGuess(
  scope: Scope,
  phoneKey: string,
): Promise<{triesLeft: number; lockedUntil: number}> {
  const {db, now} = scope;
  const guess = {id: newId(), phoneKey, at: now, inRun: 1 as const};
  const guesses = [guess, ...(await guessesOf(scope, phoneKey))];
  const run = guesses.filter(({at, inRun}) => inRun && at > now - DAY);
  const limits = [
    {left: IN_A_ROW - run.length, until: now + LOCKOUT},
    ...QUOTAS.map(({most, within}) => ({
      left: most - guesses.filter(({at}) => at > now - within).length,
      until: (guesses[most - 1]?.at ?? now) + within,
    })),
  ];
  const reached = limits.filter(({left}) => left <= 0);
  const lockedUntil = Math.max(0, ...reached.map(({until}) => until));
  await db
    .insertInto('wrongGuesses')
    .values({...guess, lockedUntil})
    .execute();
  const triesLeft = Math.max(0, Math.min(...limits.map(({left}) => left)));
  return {triesLeft, lockedUntil};
}

export const forgetOldGuesses = chore({
  name: 'forgetting old guesses',
  erases: true,
  due: ({db, now}, limit) =>
    db
      .selectFrom('wrongGuesses')
      .select('id')
      .where('at', '<=', now - REMEMBERED)
      .limit(limit)
      .execute(),
  settle: ({db}, {id}) =>
    db.deleteFrom('wrongGuesses').where('id', '=', id).execute(),
});
