// What the desk sees of its door.
import {DAY, clubDate, clubMoment} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {DoorRefusal} from '@boxing-club/contract/subjects/door';
import {checkInView, selectDoorCheckIns} from '../check-ins/check-ins';
import {newId} from '../database/ids';
import {everyBranchId, isoMoment} from '../database/queries';
import type {Scope} from '../database/store';
import {CONTACT_COLUMNS, contactView} from '../users/users';
import type {Arrival} from './admission';

const REFUSALS_KEPT = 90 * DAY;
const MOST_CHECK_INS = 1000;
const MOST_REFUSALS = 200;

export async function recordRefusal(
  {db, now}: Scope,
  {member, branchId}: Arrival,
  refusal: DoorRefusal,
): Promise<void> {
  const {reason} = refusal;
  const detail = reason === 'no_valid_pass' ? refusal.detail : null;
  await db
    .insertInto('doorRefusals')
    .values({id: newId(), userId: member.id, branchId, at: now, reason, detail})
    .execute();
}

export async function doorToday(
  {db, now}: Scope,
  branchId: string,
): Promise<ReplyOf<'GET /branches/:id/door'>> {
  const midnight = clubMoment(clubDate(now));
  const visits = await selectDoorCheckIns(db, branchId, midnight)
    .orderBy('checkIns.id', 'desc')
    .limit(MOST_CHECK_INS)
    .execute();
  const refusals = await db
    .selectFrom('doorRefusals')
    .innerJoin('users', 'users.id', 'doorRefusals.userId')
    .selectAll('doorRefusals')
    .select(CONTACT_COLUMNS)
    .where('branchId', '=', branchId)
    .where('at', '>=', midnight)
    .orderBy('at', 'desc')
    .orderBy('doorRefusals.id', 'desc')
    .limit(MOST_REFUSALS)
    .execute();
  return {
    visits: visits.map(row => ({
      ...checkInView(row),
      ...contactView(row.userId, row),
    })),
    refusals: refusals.map(row => ({
      ...row,
      ...contactView(row.userId, row),
      at: isoMoment(row.at),
    })),
  };
}

export async function forgetOldRefusals({db, now}: Scope): Promise<void> {
  await db
    .deleteFrom('doorRefusals')
    .where('branchId', 'in', everyBranchId(db))
    .where('at', '<', now - REFUSALS_KEPT)
    .execute();
}
