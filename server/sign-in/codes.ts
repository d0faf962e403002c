// The codes that a number has been given. One that is dated in the future was
// made while the clock was wrong, and is ignored.
import {
  CLOCK_SLACK,
  SIGN_IN_CODE_LENGTH,
} from '@boxing-club/contract/club-rules';
import {DAY, MINUTE} from '@boxing-club/contract/club-time';
import {randomInt} from 'node:crypto';
import {chore} from '../database/chore';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import type {KeyedHash} from '../secrets';
import {requireUnlocked} from './guesses';

export const CODE_LIFE = 5 * MINUTE;
/** The newest and the one before it: texts come late. */
const WORKING_AT_ONCE = 2;

export type CodeRecord = Tables['signInCodes'];

/** Those that are young enough to work, in any state, newest first. */
export async function recentCodesUnlessLocked(
  scope: Scope,
  phoneKey: string,
): Promise<CodeRecord[]> {
  const {db, now} = scope;
  const recent = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneKey', '=', phoneKey)
    .where('sentAt', '>', now - CODE_LIFE)
    .where('sentAt', '<=', now + CLOCK_SLACK)
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  // Last: the guess that locks a number also closes its codes, and may land between the two reads.
  await requireUnlocked(scope, phoneKey);
  return recent;
}

/** A text that may never have gone does not push an earlier one out. */
export const workingAmong = (recent: CodeRecord[]): CodeRecord[] =>
  recent.filter(
    ({state}, index) =>
      state === 'waiting' &&
      recent.slice(0, index).filter(later => !later.inDoubt).length <
        WORKING_AT_ONCE,
  );

export async function issueCode(
  {db, now}: Scope,
  keyed: KeyedHash,
  phone: string,
  facts: Pick<CodeRecord, 'addressKey' | 'resendAt' | 'toNewNumber'>,
): Promise<{id: string; code: string}> {
  const id = newId();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await db
    .insertInto('signInCodes')
    .values({
      ...facts,
      id,
      phoneKey: keyed('phone', phone),
      codeHash: keyed('code', phone, code),
      sentAt: now,
      inDoubt: 0,
      state: 'waiting',
    })
    .execute();
  return {id, code};
}

/** None of the number's codes works after this. */
export async function closeCodes(
  db: Db,
  phoneKey: string,
  used?: CodeRecord,
): Promise<void> {
  const waiting = db
    .updateTable('signInCodes')
    .where('phoneKey', '=', phoneKey)
    .where('state', '=', 'waiting');
  if (used) {
    await waiting.set({state: 'used'}).where('id', '=', used.id).execute();
  }
  await waiting.set({state: 'void'}).execute();
}

/**
 * For the operator: lifts the number's locks and limits, and gives a code. No
 * text can replace it while it lasts, so it works with the gateway down too.
 */
export async function issueCodeByHand(
  scope: Scope,
  keyed: KeyedHash,
  phone: string,
): Promise<string> {
  for (const table of ['wrongGuesses', 'signInCodes'] as const) {
    await scope.db
      .deleteFrom(table)
      .where('phoneKey', '=', keyed('phone', phone))
      .execute();
  }
  const {code} = await issueCode(scope, keyed, phone, {
    addressKey: null,
    resendAt: scope.now + CODE_LIFE,
    toNewNumber: 0,
  });
  return code;
}

export async function forgetCode(
  {db}: Scope,
  {id}: Pick<CodeRecord, 'id'>,
): Promise<void> {
  await db.deleteFrom('signInCodes').where('id', '=', id).execute();
}

export const forgetOldCodes = chore({
  name: 'forgetting old codes',
  erases: true,
  due: ({db, now}, limit) =>
    db
      .selectFrom('signInCodes')
      .select('id')
      .where('sentAt', '<=', now - DAY)
      .limit(limit)
      .execute(),
  settle: forgetCode,
});
