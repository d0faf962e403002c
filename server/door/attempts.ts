import type {ReplyOf} from '@boxing-club/contract/endpoints';
import {checkInsOfAttemptOrTime, type CheckInRow} from '../check-ins/check-ins';
import type {Scope} from '../database/store';
import {findUser} from '../users/users';
import {admissionOf} from './admission';

/** Format 1 let an undone attempt run again, so one that stands comes first. */
export function madeByAttempt(
  checkIns: CheckInRow[],
  attemptId: string | undefined,
): CheckInRow | undefined {
  const made = checkIns.filter(checkIn => checkIn.attemptId === attemptId);
  return made.find(({undoneAt}) => undoneAt === null) ?? made[0];
}

/** Of the caller's own attempts, and those that the caller made for a member. */
export async function lookUpAttempt(
  scope: Scope,
  attemptId: string,
  callerId: string,
  userId: string = callerId,
): Promise<ReplyOf<'GET /attempts/:id'>> {
  const checkIn = madeByAttempt(
    await checkInsOfAttemptOrTime(scope.db, {
      userId,
      attemptId,
      from: 0,
      until: 0,
    }),
    attemptId,
  );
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
