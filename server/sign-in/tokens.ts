import {DAY, HOUR} from '@boxing-club/contract/club-time';
import type {Club} from '../club';
import {chore} from '../database/chore';
import {compiledOnce} from '../database/compiled';
import type {Db, Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {Refusal} from '../errors/refusal';
import {digest, newSecret} from '../secrets';
import {userFrom, selectUsers, type UserRecord} from '../users/users';
import {isReviewAccount} from './review';

const SIGN_IN_LIFE = 180 * DAY;
/** A use is written down this seldom, so that reading does not wear the disk. */
const USE_PRECISION = HOUR;
const ASK_AGAIN_SEC = 60;

export async function startSignIn(
  {db, now}: Scope,
  userId: string,
  {byReviewCode}: {byReviewCode: boolean},
): Promise<string> {
  const token = newSecret() + newSecret();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId,
      lastUsedAt: now,
      byReviewCode: flag(byReviewCode),
    })
    .execute();
  return token;
}

const tokenRows = compiledOnce((db, {tokenHash}: {tokenHash: string}) =>
  selectUsers(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select(['sessions.lastUsedAt', 'sessions.byReviewCode'])
    .where('sessions.tokenHash', '=', tokenHash),
);

/** Roles are read with the sign-in, so a change holds from the next request. */
export async function userOfToken(
  {store, settings, log}: Club,
  token: string,
): Promise<UserRecord> {
  const {db, now} = store.read();
  const tokenHash = digest(token);
  const [row] = await tokenRows(db, {tokenHash});
  const user = row && userFrom(row);
  if (!user || (row.byReviewCode && !isReviewAccount(settings, user))) {
    throw new Refusal('signed_out');
  }
  if (now - row.lastUsedAt >= SIGN_IN_LIFE) {
    // The clock may be wrong, so the app keeps its token until the sweep has ended the sign-in.
    throw new Refusal('signed_out', {retryAfterSec: ASK_AGAIN_SEC});
  }
  if (Math.abs(now - row.lastUsedAt) >= USE_PRECISION) {
    // Not awaited: a read must not wait for the write lock.
    store
      .writeFor(user.id, scope =>
        scope.db
          .updateTable('sessions')
          .set({lastUsedAt: now})
          .where('tokenHash', '=', tokenHash)
          .execute(),
      )
      .catch(err => log.warn({err}, "a sign-in's use was not noted"));
  }
  return user;
}

async function forgetToken(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export const endSignIn = (db: Db, token: string): Promise<void> =>
  forgetToken(db, digest(token));

export async function endSignInsOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export const forgetOldTokens = chore({
  name: 'ending idle sign-ins',
  erases: true,
  due: ({db, now}, limit) =>
    db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('lastUsedAt', '<=', now - SIGN_IN_LIFE)
      .limit(limit)
      .execute(),
  settle: ({db}, {tokenHash}) => forgetToken(db, tokenHash),
});
