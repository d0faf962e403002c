import {DAY, HOUR} from '@boxing-club/contract/club-time';
import {compiledOnce} from '../database/compiled';
import type {Db, Scope, Store} from '../database/store';
import {Refusal} from '../errors/refusal';
import {digest, newSecret} from '../secrets';
import {userFrom, selectUsers, type UserRecord} from '../users/users';

const SIGN_IN_LIFE = 180 * DAY;
/** A use is written down this seldom, so that reading does not wait for the disk. */
const USE_PRECISION = HOUR;

export async function startSignIn(
  {db, now}: Scope,
  userId: string,
): Promise<string> {
  const token = newSecret() + newSecret();
  await db
    .insertInto('sessions')
    .values({tokenHash: digest(token), userId, lastUsedAt: now})
    .execute();
  return token;
}

const tokenRows = compiledOnce((db, {tokenHash}: {tokenHash: string}) =>
  selectUsers(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('sessions.lastUsedAt')
    .where('sessions.tokenHash', '=', tokenHash),
);

/** Roles are read with the session, so a change holds from the next request. */
export async function userOfToken(
  store: Store,
  token: string,
): Promise<UserRecord> {
  const {db, now} = store.read();
  const tokenHash = digest(token);
  const [row] = await tokenRows(db, {tokenHash});
  if (!row || now - row.lastUsedAt >= SIGN_IN_LIFE) {
    throw new Refusal('signed_out');
  }
  if (now - row.lastUsedAt >= USE_PRECISION) {
    await store.writeFor(row.id, scope =>
      scope.db
        .updateTable('sessions')
        .set({lastUsedAt: now})
        .where('tokenHash', '=', tokenHash)
        .execute(),
    );
  }
  return userFrom(row);
}

export async function endSignIn(db: Db, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', digest(token))
    .execute();
}

export async function forgetOldTokens({db, now}: Scope): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now - SIGN_IN_LIFE)
    .execute();
}
