import type {ParsedOf} from '@boxing-club/contract/endpoints';
import type {StaffMember} from '@boxing-club/contract/subjects/staff';
import {requireBranches} from '../branches/branches';
import {compareNames} from '../database/queries';
import type {Db, Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {OperatorError} from '../errors/operator-error';
import {Refusal, found} from '../errors/refusal';
import {
  contactView,
  ensureUser,
  findUser,
  rolesOf,
  selectUsers,
  userFrom,
  type UserRecord,
} from '../users/users';

const staffView = (account: UserRecord): StaffMember => ({
  ...contactView(account.id, account),
  roles: rolesOf(account),
  staffBranchIds: account.staffBranchIds,
  coachId: account.coachId,
});

const clubAdmins = (db: Db): Promise<Array<{userId: string}>> =>
  db.selectFrom('staff').select('userId').where('clubAdmin', '=', 1).execute();

export async function setStaffRoles(
  db: Db,
  userId: string,
  {clubAdmin, staffBranchIds}: Pick<UserRecord, 'clubAdmin' | 'staffBranchIds'>,
): Promise<void> {
  const admins = await clubAdmins(db);
  if (!clubAdmin && admins.every(admin => admin.userId === userId)) {
    throw new Refusal('last_club_admin');
  }
  await db.deleteFrom('staff').where('userId', '=', userId).execute();
  if (clubAdmin || staffBranchIds.length > 0) {
    const branchIds = JSON.stringify(staffBranchIds);
    await db
      .insertInto('staff')
      .values({userId, clubAdmin: flag(clubAdmin), branchIds})
      .execute();
  }
}

export async function ensureClubAdmin(
  scope: Scope,
  phone: string | undefined,
): Promise<void> {
  if ((await clubAdmins(scope.db)).length > 0) {
    return;
  }
  if (!phone) {
    throw new OperatorError(
      "The club has no admin yet: set ADMIN_PHONE to the owner's number.",
    );
  }
  const userId = await ensureUser(scope, phone);
  await setStaffRoles(scope.db, userId, {clubAdmin: true, staffBranchIds: []});
}

export async function appointStaff(
  scope: Scope,
  {phone, roles, staffBranchIds}: ParsedOf<'PUT /staff', 'body'>,
): Promise<StaffMember> {
  const {db} = scope;
  await requireBranches(db, staffBranchIds, 'staffBranchIds');
  const userId = await ensureUser(scope, phone);
  await setStaffRoles(db, userId, {
    clubAdmin: roles.includes('club_admin'),
    staffBranchIds: roles.includes('branch_admin') ? staffBranchIds : [],
  });
  return staffView(found(await findUser(db, userId)));
}

export async function listStaff(db: Db): Promise<StaffMember[]> {
  const withRoles = db
    .selectFrom('staff')
    .select('userId')
    .union(db.selectFrom('coaches').select('userId').where('active', '=', 1));
  const rows = await selectUsers(db)
    .where('users.id', 'in', withRoles)
    .execute();
  return rows
    .map(row => staffView(userFrom(row)))
    .sort((one, other) => compareNames(one.memberName, other.memberName));
}
