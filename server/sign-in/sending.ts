// Whether a text may go out, and sending it. Every limit is counted in the
// database, so it holds across restarts and processes.
import {CLOCK_SLACK, type Language} from '@boxing-club/contract/club-rules';
import {DAY, HOUR, MINUTE} from '@boxing-club/contract/club-time';
import type {Reason} from '@boxing-club/contract/refusals';
import {sql} from 'kysely';
import type {Club} from '../club';
import type {Query} from '../database/queries';
import type {Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {Refusal, waitUntil} from '../errors/refusal';
import {Unanswered} from '../providers/provider';
import {SIGN_IN_SMS} from '../texts/sign-in';
import {forgetCode, issueCode, recentCodesUnlessLocked} from './codes';
import {requireUnlocked} from './guesses';
import {userWithNumber} from './number-owner';
import {reviewCodeOf} from './review';

export const RESEND_WAIT = MINUTE;
const TEXTS_PER_NUMBER_DAY = 10;

interface CodeRequest {
  phone: string;
  language: Language;
  /** The caller's network address. */
  address: string;
}

interface Quota {
  texts: Query<'signInCodes', {sentAt: number}>;
  most: number;
  within: number;
  reason: Reason;
}

async function requireRoom(
  now: number,
  {texts, most, within, reason}: Quota,
): Promise<void> {
  const lastAllowed = await texts
    .where('sentAt', '>', now - within)
    .where('sentAt', '<=', now + CLOCK_SLACK)
    .orderBy('sentAt', 'desc')
    .limit(1)
    .offset(most - 1)
    .executeTakeFirst();
  if (lastAllowed) {
    throw new Refusal(reason, waitUntil(lastAllowed.sentAt + within, now));
  }
}

/** Throws the first limit that stands in the way, or says whether the number has no account. */
async function requireAllowed(
  scope: Scope,
  {keyed, settings}: Club,
  {phone, address}: CodeRequest,
): Promise<{isNewNumber: boolean}> {
  const {db, now} = scope;
  const phoneKey = keyed('phone', phone);
  const [last] = await recentCodesUnlessLocked(scope, phoneKey);
  if (last && last.resendAt > now) {
    const reason =
      last.state === 'waiting' ? 'resend_too_soon' : 'code_just_used';
    throw new Refusal(reason, waitUntil(last.resendAt, now));
  }

  const texts = db.selectFrom('signInCodes').select('sentAt');
  // A literal, so that the partial indexes apply.
  const unused = texts.where('state', '<>', sql.lit('used' as const));
  await requireRoom(now, {
    texts: texts.where('phoneKey', '=', phoneKey),
    most: TEXTS_PER_NUMBER_DAY,
    within: DAY,
    reason: 'too_many_codes',
  });
  await requireRoom(now, {
    texts: unused.where('addressKey', '=', keyed('address', address)),
    most: settings.CODES_PER_ADDRESS_HOUR,
    within: HOUR,
    reason: 'rate_limited',
  });
  const isNewNumber = !(await userWithNumber(db, phone));
  if (isNewNumber) {
    await requireRoom(now, {
      texts: unused.where('toNewNumber', '=', 1),
      most: settings.NEW_NUMBER_CODES_PER_DAY,
      within: DAY,
      reason: 'rate_limited',
    });
  }
  return {isNewNumber};
}

/** The code is stored before it is sent, so two requests at once send one SMS. */
export async function sendCode(
  club: Club,
  request: CodeRequest,
): Promise<void> {
  const {store, keyed, settings, sendSms, log} = club;
  const {phone, language, address} = request;
  if (await reviewCodeOf(store.read().db, settings, phone)) {
    return requireUnlocked(store.read(), keyed('phone', phone));
  }
  // Asked first with no lock, so that a flood of refused requests costs the door nothing.
  await requireAllowed(store.read(), club, request);
  const {id, code} = await store.write(async scope => {
    const {isNewNumber} = await requireAllowed(scope, club, request);
    return issueCode(scope, keyed, phone, {
      addressKey: keyed('address', address),
      resendAt: scope.now + RESEND_WAIT,
      toNewNumber: flag(isNewNumber),
    });
  });

  try {
    await sendSms(phone, SIGN_IN_SMS[language](code));
  } catch (err) {
    log.error({err}, 'the SMS gateway did not take a sign-in code');
    // Either way the member may ask again at once.
    if (err instanceof Unanswered) {
      await store.write(({db}) =>
        db
          .updateTable('signInCodes')
          .set({inDoubt: 1, resendAt: 0})
          .where('id', '=', id)
          .execute(),
      );
      throw new Refusal('sms_unanswered');
    }
    await store.write(scope => forgetCode(scope, {id}));
    throw new Refusal('sms_down');
  }
}
