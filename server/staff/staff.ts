import type {ParsedOf} from '@boxing-club/contract/endpoints';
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

/** Changes the rights that `change` names, given those held now. */
export async function editStaff(
  db: Db,
  userId: string,
  change: (held: AdminRights) => Partial<AdminRights>,
): Promise<StaffMember> {
  const user = found(await findUser(db, userId));
  const edited = {...user, ...change(user)};
  await requireBranches(db, edited.staffBranchIds, 'staffBranchIds');
  await setStaffRoles(db, userId, edited);
  return staffView(db, edited);
}

type Appointment = ParsedOf<'PUT /staff', 'body'>;

export const appointStaff = async (
  scope: Scope,
  appointment: Appointment,
): Promise<StaffMember> =>
  editStaff(scope.db, await ensureUser(scope, appointment.phone), () =>
    rightsOf(appointment),
  );

export async function addStaff(
  scope: Scope,
  appointment: Appointment,
): Promise<StaffMember> {
  const added = rightsOf(appointment);
  const userId = await ensureUser(scope, appointment.phone);
  return editStaff(scope.db, userId, held => ({
    clubAdmin: held.clubAdmin || added.clubAdmin,
    staffBranchIds: [
      ...new Set([...held.staffBranchIds, ...added.staffBranchIds]),
    ],
  }));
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
