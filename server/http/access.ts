// The vocabulary in which each route states who may call it.
import {clubDate} from '@boxing-club/contract/club-time';
import {findBranch} from '../branches/branches';
import type {Scope} from '../database/store';
import {found} from '../errors/refusal';
import {coachTrainingsOn} from '../schedule/coach-day';
import type {UserRecord} from '../users/users';

interface AccessRequest {
  scope: Scope;
  params: Record<string, string>;
  /** Not validated yet. */
  body: unknown;
}

export type Rule = (
  caller: UserRecord,
  ask: AccessRequest,
) => boolean | Promise<boolean>;
export type Access = 'anyone' | 'signed-in' | Rule;

/** Finds in a request the id that a rule compares with the caller's. */
type Locator = (ask: AccessRequest) => unknown;

export const pathId: Locator = ({params}) => params.id;

export const pathBranch: Locator = async ({scope, params}) =>
  found(await findBranch(scope.db, params.id ?? '')).id;

export const bodyBranch: Locator = ({body}) =>
  (body as {branchId?: unknown} | null | undefined)?.branchId;

interface Links {
  branchId:
    'orders' | 'bookings' | 'checkIns' | 'products' | 'groups' | 'passes';
  userId: 'orders' | 'bookings' | 'checkIns' | 'passes';
  coachId: 'bookings';
}

/** A column of the record that the path's `:id` names. */
export const linked =
  <Column extends keyof Links>(table: Links[Column], column: Column): Locator =>
  async ({scope, params}) => {
    const row = await scope.db
      .selectFrom(table as 'bookings')
      .select(column as keyof Links)
      .where('id', '=', params.id ?? '')
      .executeTakeFirst();
    return found(row)[column];
  };

export const either =
  (one: Rule, other: Rule): Rule =>
  async (caller, ask) =>
    (await one(caller, ask)) || other(caller, ask);

export const clubAdmin: Rule = caller => caller.clubAdmin;

export const anyCoach: Rule = caller => caller.coachId !== null;

export const memberNamed =
  (locate: Locator): Rule =>
  async (caller, ask) =>
    caller.id === (await locate(ask));

export const coachNamed =
  (locate: Locator): Rule =>
  async (caller, ask) =>
    caller.coachId !== null && caller.coachId === (await locate(ask));

/** The branch's own admin; being a club admin is not enough. */
export const ownAdminOf =
  (locate: Locator): Rule =>
  async (caller, ask) =>
    caller.staffBranchIds.length > 0 &&
    caller.staffBranchIds.includes((await locate(ask)) as string);

export const administers = (caller: UserRecord, branchId: string): boolean =>
  caller.clubAdmin || caller.staffBranchIds.includes(branchId);

/** The branch's own admin, or a club admin. */
export const ownOrClubAdminOf =
  (locate: Locator): Rule =>
  async (caller, ask) =>
    (caller.clubAdmin || caller.staffBranchIds.length > 0) &&
    administers(caller, (await locate(ask)) as string);

/** An admin of the branch, or a coach with a session there today. */
export const doorStaffOf = (locate: Locator): Rule =>
  either(ownOrClubAdminOf(locate), async ({coachId}, ask) => {
    if (coachId === null) {
      return false;
    }
    const {scope} = ask;
    const today = await coachTrainingsOn(scope, coachId, clubDate(scope.now));
    const branchId = await locate(ask);
    return today.some(({training}) => training.branchId === branchId);
  });

/** For a handler behind `anyCoach`. */
export const coachIdOf = (caller: UserRecord): string =>
  found(caller.coachId ?? undefined);
