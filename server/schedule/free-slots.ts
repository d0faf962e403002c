import {BOOKING_NOTICE} from '@boxing-club/contract/club-rules';
import {
  DAY,
  clubMoment,
  datesFrom,
  endOf,
  overlap,
  shiftDate,
  weekdayOf,
  type TimeSpan,
} from '@boxing-club/contract/club-time';
import {isOpenThroughout} from '@boxing-club/contract/hours';
import type {Coach} from '@boxing-club/contract/subjects/coaches';
import {spanOn} from '@boxing-club/contract/weekly-times';
import {bookingsBetween} from '../bookings/bookings';
import {findBranch} from '../branches/branches';
import {slotsOf, worksAt} from '../coaches/coaches';
import type {Scope} from '../database/store';
import {found} from '../errors/refusal';
import {meetingsOfCoach} from '../groups/meetings';

/** What can be booked with this coach at this branch on `days` dates from `first`. */
export async function freeSlots(
  {db, now}: Scope,
  coach: Coach,
  branchId: string,
  first: string,
  days: number,
): Promise<TimeSpan[]> {
  const branch = found(await findBranch(db, branchId), 'branchId');
  if (!branch.active || !worksAt(coach, branchId)) {
    return [];
  }
  const slots = await slotsOf(db, coach.id);
  const from = clubMoment(first);
  const bookings = await bookingsBetween(
    db,
    'coachId',
    coach.id,
    from - DAY,
    from + (days + 1) * DAY,
  );
  const meetings = await meetingsOfCoach(
    db,
    coach.id,
    datesFrom(shiftDate(first, -1), days + 2),
  );
  const taken: TimeSpan[] = [...bookings, ...meetings];
  return datesFrom(first, days)
    .flatMap(date => {
      const weekday = weekdayOf(date);
      return slots
        .filter(slot => slot.branchId === branchId && slot.weekday === weekday)
        .map(slot => spanOn(slot, date));
    })
    .filter(
      slot =>
        slot.startsAt - now >= BOOKING_NOTICE &&
        isOpenThroughout(branch, slot.startsAt, endOf(slot)) &&
        !taken.some(span => overlap(span, slot)),
    );
}
