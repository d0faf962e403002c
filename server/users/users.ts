import type {
  Role,
  User,
  UserContact,
} from '@boxing-club/contract/subjects/users';
import {newId} from '../database/ids';
import {isoMoment, isoMomentOrNull, type Query} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import type {Flag} from '../database/tables/columns';
import {Refusal} from '../errors/refusal';
import {listAtBranch, unindexUser, type Searchable} from './search-index';

export type UserRow = Tables['users'];

/** A user with their roles as they are now. */
export interface UserRecord extends UserRow {
  clubAdmin: boolean;
  staffBranchIds: string[];
  coachId: string | null;
}

export interface UserWithRolesRow extends UserRow {
  clubAdmin: Flag | null;
  branchIds: string | null;
  coachId: string | null;
}

export const selectUsers = (db: Db): Query<'users', UserWithRolesRow> =>
  db
    .selectFrom('users')
    .leftJoin('staff', 'staff.userId', 'users.id')
    .leftJoin('coaches', join =>
      join
        .onRef('coaches.userId', '=', 'users.id')
        .on('coaches.active', '=', 1),
    )
    .selectAll('users')
    .select(['staff.clubAdmin', 'staff.branchIds', 'coaches.id as coachId'])
    .where('users.deletedAt', 'is', null);

export const userFrom = (row: UserWithRolesRow): UserRecord => ({
  ...row,
  clubAdmin: row.clubAdmin === 1,
  staffBranchIds: JSON.parse(row.branchIds ?? '[]'),
});

export async function findUser(
  db: Db,
  id: string,
): Promise<UserRecord | undefined> {
  const row = await selectUsers(db)
    .where('users.id', '=', id)
    .executeTakeFirst();
  return row && userFrom(row);
}

/** The caller as a write sees them: the account may have gone since the request began. */
export async function freshCaller(db: Db, id: string): Promise<UserRecord> {
  const account = await findUser(db, id);
  if (!account) {
    throw new Refusal('signed_out');
  }
  return account;
}

export const userByPhone = (
  db: Db,
  phone: string,
): Promise<UserWithRolesRow | undefined> =>
  selectUsers(db).where('phone', '=', phone).executeTakeFirst();

/** Every change of a name or a number comes through here, so that search follows it. */
export async function changeUser(
  db: Db,
  before: Searchable,
  changes: Partial<Omit<UserRow, 'id'>>,
): Promise<void> {
  await db
    .updateTable('users')
    .set(changes)
    .where('id', '=', before.id)
    .execute();
  const after = {...before, ...changes};
  const searched = ['phone', 'firstName', 'lastName'] as const;
  const relisted = searched.some(column => after[column] !== before[column])
    ? await unindexUser(db, before)
    : [];
  for (const branchId of relisted.concat(changes.homeBranchId ?? [])) {
    await listAtBranch(db, before.id, branchId);
  }
}

/**
 * The id of the account with this number, which is made if there is none. The
 * name is one that staff typed, so it never replaces a name that is there.
 */
export async function ensureUser(
  {db, now}: Scope,
  phone: string,
  {firstName = '', lastName = ''}: Partial<Named> = {},
): Promise<string> {
  const known = await userByPhone(db, phone);
  if (known) {
    if (!memberNameOf(known) && (firstName || lastName)) {
      await changeUser(db, known, {firstName, lastName});
    }
    return known.id;
  }
  const user = {...BLANK_PROFILE, id: newId(), phone, firstName, lastName};
  await db
    .insertInto('users')
    .values({...user, remindersOn: 1, noticesReadAt: 0, createdAt: now})
    .execute();
  return user.id;
}

export const BLANK_PROFILE = {
  firstName: '',
  lastName: '',
  birthDate: null,
  gender: 'unspecified',
  homeBranchId: null,
} as const;

export function rolesOf(account: UserRecord): Role[] {
  const held: Record<Role, boolean> = {
    member: true,
    coach: account.coachId !== null,
    branch_admin: account.staffBranchIds.length > 0,
    club_admin: account.clubAdmin,
  };
  return (Object.keys(held) as Role[]).filter(role => held[role]);
}

export const userView = (account: UserRecord): User => ({
  ...account,
  roles: rolesOf(account),
  remindersOn: account.remindersOn === 1,
  createdAt: isoMoment(account.createdAt),
  consentAt: isoMomentOrNull(account.consentAt),
});

export const NAME_COLUMNS = [
  'users.firstName',
  'users.lastName',
  'users.deletedAt',
] as const;
export const CONTACT_COLUMNS = [...NAME_COLUMNS, 'users.phone'] as const;

export type Named = Pick<UserRow, 'firstName' | 'lastName' | 'deletedAt'>;
export type ContactRow = Named & {phone: string};

export const memberNameOf = (user: Named): string =>
  user.deletedAt === null ? `${user.firstName} ${user.lastName}`.trim() : '';

export const contactView = (userId: string, user: ContactRow): UserContact => ({
  userId,
  memberName: memberNameOf(user),
  phone: user.deletedAt === null ? user.phone : '',
});
