// Who holds a seat, now and on a past day. A seat lapses by its holder's
// passes alone, so renewing in time brings it back and no sweep is involved.
import {clubDate, endOf, shiftDate} from '@boxing-club/contract/club-time';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import type {Meeting} from './meetings';

/** A seat is held this long after its holder's last membership at the gym ends. */
const SEAT_HELD_DAYS = 14;

export type Seat = Tables['seats'] & {
  /** Null while the seat is still the member's. */
  leftAt: number | null;
  /** The dates that each of the member's memberships there holds it for. */
  held: Array<{from: string; through: string}>;
};

type Whose = {groupId: string} | {userId: string};

/** The present seats, and with `leftSince` those given up after that moment. */
export async function seatsOf(
  db: Db,
  whose: Whose,
  leftSince?: number,
): Promise<Seat[]> {
  const withMemberships = (table: 'seats' | 'formerSeats') =>
    db
      .selectFrom(`${table} as seat` as 'formerSeats as seat')
      .innerJoin('groups', 'groups.id', 'seat.groupId')
      .leftJoin('passes', join =>
        join
          .onRef('passes.userId', '=', 'seat.userId')
          .on('passes.kind', '=', 'membership'),
      )
      .selectAll('seat')
      // Compared below: given the branch, SQLite would walk all its passes for each seat.
      .select(['groups.branchId', 'passes.branchId as passBranchId'])
      .select(['passes.startsAt', 'passes.endsAt', 'passes.cancelledAt'])
      .where(eb =>
        'groupId' in whose
          ? eb('seat.groupId', '=', whose.groupId)
          : eb('seat.userId', '=', whose.userId),
      );
  const rows = await withMemberships('seats').execute();
  if (leftSince !== undefined) {
    rows.push(
      ...(await withMemberships('formerSeats')
        .where('leftAt', '>', leftSince)
        .execute()),
    );
  }

  const seats = new Map<string, Seat>();
  for (const {
    groupId,
    userId,
    joinedAt,
    leftAt = null,
    branchId,
    ...pass
  } of rows) {
    const key = [groupId, userId, joinedAt, leftAt].join();
    const seat = seats.get(key) ?? {
      groupId,
      userId,
      joinedAt,
      leftAt,
      held: [],
    };
    seats.set(key, seat);
    if (pass.passBranchId === branchId && pass.startsAt && pass.endsAt) {
      const cancelledOn = pass.cancelledAt && clubDate(pass.cancelledAt);
      const lastDay =
        cancelledOn && cancelledOn < pass.endsAt ? cancelledOn : pass.endsAt;
      seat.held.push({
        from: pass.startsAt,
        through: shiftDate(lastDay, SEAT_HELD_DAYS),
      });
    }
  }
  return [...seats.values()];
}

export const isHeldAt = ({held}: Seat, moment: number): boolean => {
  const date = clubDate(moment);
  return held.some(({from, through}) => from <= date && date <= through);
};

const heldThrough = ({held}: Seat): string =>
  held.reduce((last, {through}) => (through > last ? through : last), '');

/** Longest lapsed first. */
export const lapsedAmong = (seats: Seat[], now: number): Seat[] =>
  seats
    .filter(seat => !isHeldAt(seat, now))
    .sort(
      (one, other) =>
        heldThrough(one).localeCompare(heldThrough(other)) ||
        one.joinedAt - other.joinedAt,
    );

/** For a training to come, the member is expected as long as they hold the seat today. */
export const isExpectedAt = (
  seat: Seat,
  meeting: Meeting,
  now: number,
): boolean =>
  seat.groupId === meeting.id &&
  seat.joinedAt < endOf(meeting) &&
  (seat.leftAt === null || seat.leftAt > meeting.startsAt) &&
  isHeldAt(seat, Math.min(meeting.startsAt, now));
