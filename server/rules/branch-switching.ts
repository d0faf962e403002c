// What switching a gym off, and reopening it, means for those who train there.
import {
  clubDate,
  clubMoment,
  daysBetween,
  shiftDate,
} from '@boxing-club/contract/club-time';
import type {BranchRecord} from '../branches/branches';
import type {Scope} from '../database/store';
import {groupsWhere} from '../groups/groups';
import {isHeldAt, seatsOf} from '../groups/seat-holding';
import {notify} from '../notices/notices';
import {changePass} from '../passes/ledger';
import {livePassesAt} from '../passes/passes';

export async function tellOfSwitchingOff(
  scope: Scope,
  {id, name}: BranchRecord,
): Promise<void> {
  const {db, now} = scope;
  const holders: Array<{userId: string}> = await livePassesAt(
    db,
    id,
    clubDate(now),
  );
  for (const group of await groupsWhere(db, {branchId: id, active: 1})) {
    const seats = await seatsOf(db, {groupId: group.id});
    holders.push(...seats.filter(seat => isHeldAt(seat, now)));
  }
  for (const userId of new Set(holders.map(holder => holder.userId))) {
    await notify(scope, userId, 'branch_switched_off', {
      subject: '',
      branch: name,
      moment: now,
    });
  }
}

/** Nothing is spent at a gym that is off, so the passes live for that date are those live then. */
export async function giveBackClosedDays(
  scope: Scope,
  {id, name, offSince}: BranchRecord,
  byUserId: string | null,
): Promise<void> {
  const today = clubDate(scope.now);
  const since = offSince ?? today;
  for (const pass of await livePassesAt(scope.db, id, since)) {
    // A payment that was confirmed late gives a pass that starts during the closure.
    const days = daysBetween(
      pass.startsAt > since ? pass.startsAt : since,
      today,
    );
    const {endsAt} =
      days > 0
        ? await changePass(
            scope,
            pass,
            {endsAt: shiftDate(pass.endsAt, days)},
            {kind: 'days_returned', byUserId},
          )
        : pass;
    await notify(scope, pass.userId, 'branch_reopened', {
      subject: pass.title,
      branch: name,
      moment: clubMoment(endsAt),
    });
  }
}
