import {COVER_LEAD, OPEN_STATUSES} from '@boxing-club/contract/club-rules';
import {DAY, endOf} from '@boxing-club/contract/club-time';
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import {compiledOnce} from '../database/compiled';
import {isoMoment, type Query} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {NAME_COLUMNS, memberNameOf, type Named} from '../users/users';

export type BookingRecord = Tables['bookings'] &
  Named & {
    branchName: string;
    coachName: string;
    coachUserId: string;
    passSessions: number | null;
  };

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
    .innerJoin('passes', 'passes.id', 'bookings.passId')
    .selectAll('bookings')
    .select(NAME_COLUMNS)
    .select([
      'branches.name as branchName',
      'coaches.displayName as coachName',
      'coaches.userId as coachUserId',
      'passes.sessions as passSessions',
    ])
    .orderBy('bookings.startsAt');

export const bookingById = async (db: Db, id: string): Promise<BookingRecord> =>
  found(
    await selectBookings(db).where('bookings.id', '=', id).executeTakeFirst(),
  );

const bookingRows = (whose: 'userId' | 'coachId') =>
  compiledOnce(
    (db, {id, from, until}: {id: string; from: number; until: number}) =>
      selectBookings(db)
        .where(`bookings.${whose}`, '=', id)
        .where('bookings.startsAt', '>=', from)
        .where('bookings.startsAt', '<', until),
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

/** The member's bookings that hold a session and have not ended, soonest first. */
export async function standingBookingsOf(
  {db, now}: Scope,
  userId: string,
): Promise<BookingRecord[]> {
  const bookings = await bookingsBetween(
    db,
    'userId',
    userId,
    now - DAY,
    Number.MAX_SAFE_INTEGER,
  );
  return bookings.filter(booking => endOf(booking) > now);
}

export async function updateBooking(
  db: Db,
  id: string,
  changes: Partial<Tables['bookings']>,
): Promise<void> {
  await db.updateTable('bookings').set(changes).where('id', '=', id).execute();
}

export const bookingView = (booking: BookingRecord): IndividualBooking => ({
  ...booking,
  memberName: memberNameOf(booking),
  unlimited: booking.passSessions === null,
  startsAt: isoMoment(booking.startsAt),
});
