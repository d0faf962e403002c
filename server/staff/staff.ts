import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {withListChanges} from '@boxing-club/contract/list-changes';
import {compareNames} from '@boxing-club/contract/names';
import {
  rightsOf,
  type AdminRights,
  type StaffMember,
} from '@boxing-club/contract/subjects/staff';
import {requireBranches} from '../branches/branches';
import {findCoach} from '../coaches/coaches';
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

/** A coach goes by the name that members see, which is there before any sign-in. */
async function staffView(db: Db, user: UserRecord): Promise<StaffMember> {
  const {coachId, staffBranchIds} = user;
  const contact = contactView(user.id, user);
  const coach = coachId === null ? undefined : await findCoach(db, coachId);
  return {
    ...contact,
    memberName: coach?.displayName ?? contact.memberName,
    roles: rolesOf(user),
    staffBranchIds,
    coachId,
  };
}

export const staffMember = async (
  db: Db,
  userId: string,
): Promise<StaffMember> => staffView(db, found(await findUser(db, userId)));

const clubAdmins = (db: Db): Promise<Array<{userId: string}>> =>
  db.selectFrom('staff').select('userId').where('clubAdmin', '=', 1).execute();

export async function setStaffRoles(
  db: Db,
  userId: string,
  {clubAdmin, staffBranchIds}: AdminRights,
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

async function giveRights(
  db: Db,
  userId: string,
  rights: AdminRights,
): Promise<StaffMember> {
  await requireBranches(db, rights.staffBranchIds, 'staffBranchIds');
  await setStaffRoles(db, userId, rights);
  return staffMember(db, userId);
}

export async function editStaff(
  db: Db,
  userId: string,
  {clubAdmin, branchChanges}: ParsedOf<'PATCH /staff/:id', 'body'>,
): Promise<StaffMember> {
  const held = found(await findUser(db, userId));
  return giveRights(db, userId, {
    clubAdmin: clubAdmin ?? held.clubAdmin,
    staffBranchIds: withListChanges(held.staffBranchIds, branchChanges),
  });
}

export const appointStaff = async (
  scope: Scope,
  {phone, ...roles}: ParsedOf<'PUT /staff', 'body'>,
): Promise<StaffMember> =>
  giveRights(scope.db, await ensureUser(scope, phone), rightsOf(roles));

export async function addStaff(
  scope: Scope,
  {phone, ...roles}: ParsedOf<'POST /staff', 'body'>,
): Promise<StaffMember> {
  const {clubAdmin, staffBranchIds} = rightsOf(roles);
  return editStaff(scope.db, await ensureUser(scope, phone), {
    ...(clubAdmin && {clubAdmin}),
    branchChanges: {add: staffBranchIds},
  });
}

export async function listStaff(db: Db): Promise<StaffMember[]> {
  const withRoles = db
    .selectFrom('staff')
    .select('userId')
    .union(db.selectFrom('coaches').select('userId').where('active', '=', 1));
  const rows = await selectUsers(db)
    .where('users.id', 'in', withRoles)
    .execute();
  const staff = await Promise.all(
    rows.map(row => staffView(db, userFrom(row))),
  );
  return staff.sort((one, other) =>
    compareNames(one.memberName, other.memberName),
  );
}
