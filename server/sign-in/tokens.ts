import {DAY, HOUR} from '@boxing-club/contract/club-time';
import {compiledOnce} from '../database/compiled';
import type {Db, Scope, Store} from '../database/store';
import {Refusal} from '../errors/refusal';
import {digest, newSecret} from '../secrets';
import {accountFrom, selectAccounts, type Account} from '../users/users';

const SESSION_LIFE = 180 * DAY;
/** A use is written down this seldom, so that reading does not wait for the disk. */
const USE_PRECISION = HOUR;

export async function startSession(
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

const sessionRows = compiledOnce((db, {tokenHash}: {tokenHash: string}) =>
  selectAccounts(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('sessions.lastUsedAt')
    .where('sessions.tokenHash', '=', tokenHash),
);

/** Roles are read with the session, so a change holds from the next request. */
export async function accountOfToken(
  store: Store,
  token: string,
): Promise<Account> {
  const {db, now} = store.read();
  const tokenHash = digest(token);
  const [row] = await sessionRows(db, {tokenHash});
  if (!row || now - row.lastUsedAt >= SESSION_LIFE) {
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
  return accountFrom(row);
}

export async function endSession(db: Db, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', digest(token))
    .execute();
}

export async function forgetOldSessions({db, now}: Scope): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now - SESSION_LIFE)
    .execute();
}
