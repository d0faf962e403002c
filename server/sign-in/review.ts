// The app stores' reviewers get no SMS, so one number may have a fixed code.
import type {Db} from '../database/store';
import type {Settings} from '../settings';
import {rolesOf, type UserRecord} from '../users/users';
import {userWithNumber} from './number-owner';

/** Asked on each of a reviewer's calls: a role given later must not pass to them. */
export const isReviewAccount = (
  {REVIEW_PHONE}: Settings,
  user: UserRecord,
): boolean =>
  user.phone === REVIEW_PHONE && rolesOf(user).every(role => role === 'member');

/** The number's fixed code, if it has one. */
export async function reviewCodeOf(
  db: Db,
  settings: Settings,
  phone: string,
): Promise<string | undefined> {
  if (phone !== settings.REVIEW_PHONE) {
    return undefined;
  }
  const user = await userWithNumber(db, phone);
  return !user || isReviewAccount(settings, user)
    ? settings.REVIEW_CODE
    : undefined;
}
