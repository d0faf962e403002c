import {OPEN_STATUSES} from '@boxing-club/contract/club-rules';
import {DAY, HOUR, endOf} from '@boxing-club/contract/club-time';
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import {compiledOnce} from '../database/compiled';
import {isoMoment, type Query} from '../database/queries';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {NAME_COLUMNS, memberNameOf, type Named} from '../users/users';

export type BookingStatus = IndividualBooking['status'];

export type BookingRecord = Tables['bookings'] &
  Named & {branchName: string; coachName: string; coachUserId: string};

/** A booking covers a check-in from this long before its start, until its end. */
export const COVER_LEAD = 3 * HOUR;

export const isOpen = ({status}: BookingRecord): boolean =>
  OPEN_STATUSES.includes(status);

export const withinCover = (booking: BookingRecord, moment: number): boolean =>
  moment >= booking.startsAt - COVER_LEAD && moment < endOf(booking);

export const selectBookings = (db: Db): Query<'bookings', BookingRecord> =>
  db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .innerJoin('branches', 'branches.id', 'bookings.branchId')
    .innerJoin('coaches', 'coaches.id', 'bookings.coachId')
    .selectAll('bookings')
    .select(NAME_COLUMNS)
    .select([
      'branches.name as branchName',
      'coaches.displayName as coachName',
      'coaches.userId as coachUserId',
    ])
    .orderBy('startsAt');

export const bookingById = async (db: Db, id: string): Promise<BookingRecord> =>
  found(
    await selectBookings(db).where('bookings.id', '=', id).executeTakeFirst(),
  );

const bookingRows = (whose: 'userId' | 'coachId') =>
  compiledOnce(
    (db, {id, from, until}: {id: string; from: number; until: number}) =>
      selectBookings(db)
        .where(`bookings.${whose}`, '=', id)
        .where('startsAt', '>=', from)
        .where('startsAt', '<', until),
  );

const BOOKING_ROWS = {
  userId: bookingRows('userId'),
  coachId: bookingRows('coachId'),
};

/** A member's or a coach's bookings that start in this time and were not called off. */
export async function bookingsBetween(
  db: Db,
  whose: 'userId' | 'coachId',
  id: string,
  from: number,
  until: number,
): Promise<BookingRecord[]> {
  const bookings = await BOOKING_ROWS[whose](db, {id, from, until});
  return bookings.filter(
    ({status}) => status !== 'declined' && status !== 'cancelled',
  );
}

/** Every booking of the member that can cover a check-in at `moment`, and some more. */
export const bookingsAround = (
  db: Db,
  userId: string,
  moment: number,
): Promise<BookingRecord[]> =>
  bookingsBetween(db, 'userId', userId, moment - DAY, moment + COVER_LEAD + 1);

export async function setBookingStatus(
  db: Db,
  id: string,
  status: BookingStatus,
): Promise<void> {
  await db.updateTable('bookings').set({status}).where('id', '=', id).execute();
}

export const bookingView = (booking: BookingRecord): IndividualBooking => ({
  ...booking,
  memberName: memberNameOf(booking),
  startsAt: isoMoment(booking.startsAt),
});
