import {
  SIGN_IN_CODE_LENGTH,
  type Language,
} from '@boxing-club/contract/club-rules';
import {DAY, MINUTE} from '@boxing-club/contract/club-time';
import {randomInt} from 'node:crypto';
import type {Club} from '../club';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal, waitUntil} from '../errors/refusal';
import {sameSecret, type KeyedHash} from '../secrets';
import {SIGN_IN_SMS} from '../texts/sign-in';

export const RESEND_WAIT = MINUTE;
const CODE_LIFE = 5 * MINUTE;
const WRONG_CODES_ALLOWED = 5;
const LOCKOUT = 15 * MINUTE;

type CodeState = Tables['signIns'];

const NOTHING_SENT = {
  codeHash: null,
  expiresAt: 0,
  resendAt: 0,
  wrongCodes: 0,
  lockedUntil: 0,
};

async function unlockedSignIn(
  {db, now}: Scope,
  phoneKey: string,
): Promise<CodeState> {
  const signIn = await db
    .selectFrom('signIns')
    .selectAll()
    .where('phoneKey', '=', phoneKey)
    .executeTakeFirst();
  if (signIn && signIn.lockedUntil > now) {
    throw new Refusal('locked_out', waitUntil(signIn.lockedUntil, now));
  }
  return signIn ?? {phoneKey, ...NOTHING_SENT};
}

async function saveSignIn(db: Db, signIn: CodeState): Promise<void> {
  await db
    .insertInto('signIns')
    .values(signIn)
    .onConflict(conflict => conflict.column('phoneKey').doUpdateSet(signIn))
    .execute();
}

/** The code is stored before it is sent, so two requests at once send one SMS. */
export async function sendCode(
  {store, keyed, sendSms, log}: Club,
  phone: string,
  language: Language,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const codeHash = keyed('code', phone, code);
  const before = await store.write(async scope => {
    const {db, now} = scope;
    const signIn = await unlockedSignIn(scope, keyed('phone', phone));
    if (signIn.resendAt > now) {
      throw new Refusal('resend_too_soon', waitUntil(signIn.resendAt, now));
    }
    await saveSignIn(db, {
      ...signIn,
      codeHash,
      expiresAt: now + CODE_LIFE,
      resendAt: now + RESEND_WAIT,
    });
    return signIn;
  });

  try {
    await sendSms(phone, SIGN_IN_SMS[language](code));
  } catch (err) {
    log.error({err}, 'the SMS gateway did not take a sign-in code');
    // An earlier code works again and the wait is lifted. Wrong tries still count.
    await store.write(({db}) =>
      db
        .updateTable('signIns')
        .set({codeHash: before.codeHash, resendAt: before.resendAt})
        .$if(before.codeHash !== null, update =>
          update.set({expiresAt: before.expiresAt}),
        )
        .where('phoneKey', '=', before.phoneKey)
        .where('codeHash', '=', codeHash)
        .execute(),
    );
    throw new Refusal('sms_down');
  }
}

/** Spends a right code. A wrong one's refusal is returned, so that its count is kept. */
export async function spendCode(
  scope: Scope,
  keyed: KeyedHash,
  {phone, code}: {phone: string; code: string},
): Promise<Refusal | null> {
  const {db, now} = scope;
  const signIn = await unlockedSignIn(scope, keyed('phone', phone));
  if (signIn.codeHash === null || signIn.expiresAt <= now) {
    return new Refusal('code_expired');
  }
  const spent = {...signIn, codeHash: null, wrongCodes: 0};
  if (sameSecret(signIn.codeHash, keyed('code', phone, code))) {
    await saveSignIn(db, spent);
    return null;
  }
  const wrongCodes = signIn.wrongCodes + 1;
  const triesLeft = WRONG_CODES_ALLOWED - wrongCodes;
  if (triesLeft > 0) {
    await saveSignIn(db, {...signIn, wrongCodes});
    return new Refusal('code_wrong', {triesLeft});
  }
  await saveSignIn(db, {...spent, lockedUntil: now + LOCKOUT});
  return new Refusal('code_wrong', {
    triesLeft,
    ...waitUntil(now + LOCKOUT, now),
  });
}

export async function forgetOldCodes({db, now}: Scope): Promise<void> {
  await db
    .deleteFrom('signIns')
    .where('expiresAt', '<', now - DAY)
    .execute();
}
