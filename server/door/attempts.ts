import type {ReplyOf} from '@boxing-club/contract/endpoints';
import {checkInsOfAttempt, type CheckInRow} from '../check-ins/check-ins';
import type {Db, Scope} from '../database/store';
import {findUser} from '../users/users';
import {admissionOf} from './admission';

/** Format 1 let an undone attempt run again, so one that stands comes first. */
export async function checkInOfAttempt(
  db: Db,
  userId: string,
  attemptId: string,
): Promise<CheckInRow | undefined> {
  const checkIns = await checkInsOfAttempt(db, {userId, attemptId});
  return checkIns.find(({undoneAt}) => undoneAt === null) ?? checkIns[0];
}

/** Of the caller's own attempts, and those that the caller made for a member. */
export async function lookUpAttempt(
  scope: Scope,
  attemptId: string,
  callerId: string,
  userId: string = callerId,
): Promise<ReplyOf<'GET /attempts/:id'>> {
  const checkIn = await checkInOfAttempt(scope.db, userId, attemptId);
  const member = await findUser(scope.db, userId);
  if (!checkIn || !member || ![userId, checkIn.byUserId].includes(callerId)) {
    return {admission: null, undone: false};
  }
  const undone = checkIn.undoneAt !== null;
  return {
    admission: undone ? null : await admissionOf(scope, member, checkIn),
    undone,
  };
}
