// What the desk sees of its door. Whether a refusal is still open is worked out
// when it is read, so that an admission has nothing to write here.
import {
  CLOCK_SLACK,
  REPEAT_WINDOW,
  RESCAN_GRACE,
} from '@boxing-club/contract/club-rules';
import {DAY, clubDate, clubMoment} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {DoorRefusalRow} from '@boxing-club/contract/subjects/desk';
import type {DoorRefusal} from '@boxing-club/contract/subjects/door';
import {sql} from 'kysely';
import {checkInView, selectDoorCheckIns} from '../check-ins/check-ins';
import {chore} from '../database/chore';
import {newId} from '../database/ids';
import {everyBranchId, isoMoment} from '../database/queries';
import type {Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {listAtBranch} from '../users/search-index';
import {CONTACT_COLUMNS, contactView, type ContactRow} from '../users/users';
import type {Arrival} from './admission';
import {withHoldings} from './door-log-holdings';

const REFUSALS_KEPT = 90 * DAY;
const MOST_CHECK_INS = 1000;
const MOST_REFUSALS = 2000;

type RefusalRow = Tables['doorRefusals'];

const midnightBefore = (now: number): number => clubMoment(clubDate(now));

/**
 * A check-in made after the refusal, or entered after it for the same visit. It
 * may be at any branch: with the club-wide code a member can just choose again.
 * Within one millisecond, ids tell which came first.
 */
const admittedAfter = (now: number) => sql<string | null>`(
  select "checkIns".id from "checkIns"
  where "checkIns"."userId" = refusal."userId" and "undoneAt" is null
    and "checkIns".at > refusal.at - ${REPEAT_WINDOW} and "checkIns".at <= ${now + CLOCK_SLACK}
    and (coalesce("enteredAt", "checkIns".at), "checkIns".id) > (refusal.at, refusal.id)
  limit 1)`;

/** A branch's rows of today and yesterday, newest first. */
const selectRecentRefusals = ({db, now}: Scope, branchId: string) =>
  db
    .selectFrom('doorRefusals as refusal')
    .selectAll('refusal')
    .select(admittedAfter(now).as('admittedBy'))
    .where('refusal.branchId', '=', branchId)
    .where('refusal.at', '>=', midnightBefore(now) - DAY)
    .where('refusal.at', '<=', now + CLOCK_SLACK)
    .orderBy('refusal.at', 'desc')
    .orderBy('refusal.id', 'desc');

const isUnsettled = (row: RefusalRow & {admittedBy: string | null}): boolean =>
  row.admittedBy === null && row.dismissedAt === null;

const isRescan = ({reason}: Pick<RefusalRow, 'reason'>): boolean =>
  reason === 'already_checked_in';

function flaggedBy(
  {proof}: Arrival,
  refusal: DoorRefusal,
  now: number,
): string | undefined {
  if (refusal.reason !== 'already_checked_in' || !('secret' in proof)) {
    return undefined;
  }
  const {id, at} = refusal.checkIn;
  return now - Date.parse(at) > RESCAN_GRACE ? id : undefined;
}

/** Runs under the member's lock. */
export async function recordRefusal(
  scope: Scope,
  arrival: Arrival,
  refusal: DoorRefusal,
): Promise<void> {
  const {db, now} = scope;
  const {member, branchId, attemptId = null} = arrival;
  const {reason} = refusal;
  const earlier = await selectRecentRefusals(scope, branchId)
    .where('refusal.userId', '=', member.id)
    .execute();
  const resent = earlier.find(row => attemptId && row.attemptId === attemptId);
  if (resent?.reason === reason) {
    return;
  }
  const run =
    earlier
      .filter(row => row.at >= midnightBefore(now))
      .find(row => isUnsettled(row) && row.reason === reason) ?? resent;
  const latest = {
    at: now,
    attemptId,
    reason,
    detail: reason === 'no_valid_pass' ? refusal.detail : null,
    flaggedCheckInId:
      flaggedBy(arrival, refusal, now) ?? run?.flaggedCheckInId ?? null,
    dismissedAt: null,
    dismissedBy: null,
  };
  await (
    run
      ? db.updateTable('doorRefusals').set(latest).where('id', '=', run.id)
      : db
          .insertInto('doorRefusals')
          .values({...latest, id: newId(), userId: member.id, branchId})
  ).execute();
  await listAtBranch(db, member.id, branchId);
}

/** Takes with it the member's earlier rows, which the desk saw as this one. */
export async function dismissRefusal(
  {db, now}: Scope,
  {id, branchId}: Pick<RefusalRow, 'id' | 'branchId'>,
  adminId: string,
): Promise<void> {
  const {userId, at} = found(
    await db
      .selectFrom('doorRefusals')
      .select(['userId', 'at'])
      .where(eb => eb.and({id, branchId}))
      .executeTakeFirst(),
  );
  await db
    .updateTable('doorRefusals')
    .set({dismissedAt: now, dismissedBy: adminId})
    .where(eb => eb.and({userId, branchId}))
    .where('at', '<=', at)
    .where('dismissedAt', 'is', null)
    .execute();
}

const refusalView = (row: RefusalRow & ContactRow): DoorRefusalRow => ({
  ...row,
  ...contactView(row.userId, row),
  at: isoMoment(row.at),
});

export async function doorToday(
  scope: Scope,
  branchId: string,
): Promise<ReplyOf<'GET /branches/:id/door'>> {
  const midnight = midnightBefore(scope.now);
  const visits = await selectDoorCheckIns(scope.db, branchId, midnight)
    .orderBy('checkIns.id', 'desc')
    .limit(MOST_CHECK_INS)
    .execute();
  const rows = await selectRecentRefusals(scope, branchId)
    .innerJoin('users', 'users.id', 'refusal.userId')
    .select(CONTACT_COLUMNS)
    .limit(MOST_REFUSALS)
    .execute();
  const flagged = new Set(rows.map(row => row.flaggedCheckInId));
  // Only a member's latest row speaks for them, and an innocent rescan says that they are in.
  const latest = new Map(rows.toReversed().map(row => [row.userId, row]));
  const open = rows.filter(
    row =>
      latest.get(row.userId) === row &&
      isUnsettled(row) &&
      row.deletedAt === null &&
      (!isRescan(row) || row.flaggedCheckInId !== null),
  );
  return {
    visits: visits.map(row => ({
      ...checkInView(row),
      ...contactView(row.userId, row),
      flagged: flagged.has(row.id),
    })),
    refusals: rows
      .filter(row => row.at >= midnight && !isRescan(row))
      .map(refusalView),
    open: await withHoldings(scope, branchId, open.map(refusalView)),
  };
}

export const forgetOldRefusals = chore({
  name: 'forgetting old refusals',
  erases: true,
  due: ({db, now}, limit) =>
    db
      .selectFrom('doorRefusals')
      .select('id')
      .where('branchId', 'in', everyBranchId(db))
      .where('at', '<', now - REFUSALS_KEPT)
      .limit(limit)
      .execute(),
  settle: ({db}, {id}) =>
    db.deleteFrom('doorRefusals').where('id', '=', id).execute(),
});
