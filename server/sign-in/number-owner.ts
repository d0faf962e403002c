import type {Db} from '../database/store';
import {selectUsers, userFrom, type UserRecord} from '../users/users';

export async function userWithNumber(
  db: Db,
  phone: string,
): Promise<UserRecord | undefined> {
  const row = await selectUsers(db)
    .where('users.phone', '=', phone)
    .executeTakeFirst();
  return row && userFrom(row);
}
