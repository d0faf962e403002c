// The marks by which an idle app learns that it should read again. They are
// worked out from the rows themselves, so no write has to announce itself, and
// every process gives the same marks.
import {DAY, SECOND, clubDate} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {Db, Scope} from '../database/store';
import {digest} from '../secrets';
import {ownTallies} from './own-tallies';

/** The club's part is the same for everyone, and is read once in this time. */
const CLUB_MARKS_KEPT = SECOND;

/** What is older than this no longer changes, or seldom. */
const LOOK_BACK = 3 * DAY;

interface ClubMarks {
  timetable: string;
  seats: string;
}

/** Neither database promises an order of rows. */
const markOf = (rows: unknown[]): string =>
  digest(
    rows
      .map(row => JSON.stringify(row))
      .sort()
      .join(),
  );

async function clubMarks(db: Db): Promise<ClubMarks> {
  const branches = await db.selectFrom('branches').selectAll().execute();
  const timetable = [
    // Members are not to learn when a code is rotated.
    ...branches.map(branch => ({...branch, qrSecret: undefined})),
    ...(await db.selectFrom('coaches').selectAll().execute()),
    ...(await db.selectFrom('groups').selectAll().execute()),
    ...(await db
      .selectFrom('photos')
      .select(['branchId', 'position', 'id'])
      .execute()),
  ];
  const seats = await db
    .selectFrom('seats')
    .select(eb => ['groupId', eb.fn.countAll().as('taken')])
    .groupBy('groupId')
    .execute();
  return {timetable: markOf(timetable), seats: markOf(seats)};
}

/** The user's row with their roles, as the guard has read it already. */
type Caller = {id: string};

export function pulseTaker(): (
  scope: Scope,
  caller: Caller,
) => Promise<ReplyOf<'GET /me/pulse'>> {
  let kept: {at: number; marks: Promise<ClubMarks>} | undefined;
  return async ({db, now}, caller) => {
    if (!kept || Math.abs(now - kept.at) >= CLUB_MARKS_KEPT) {
      kept = {at: now, marks: clubMarks(db)};
    }
    const {timetable, seats} = await kept.marks;
    const today = clubDate(now);
    // From a fixed moment of the day, so that no row leaves the tally until midnight.
    const since = Date.parse(today) - LOOK_BACK;
    const tallies = await ownTallies(db, {userId: caller.id, since});
    // A sign-in's last use moves by itself, and is on no screen.
    const user = {...caller, lastUsedAt: undefined};
    return {own: markOf([today, timetable, user, ...tallies]), seats};
  };
}
