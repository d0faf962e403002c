// A trial is remembered by a keyed hash of the number, which outlives the account.
import type {Db} from '../database/store';
import type {KeyedHash} from '../secrets';

export async function trialIsUsed(
  db: Db,
  keyed: KeyedHash,
  phone: string,
): Promise<boolean> {
  const used = await db
    .selectFrom('usedTrials')
    .selectAll()
    .where('phoneKey', '=', keyed('phone', phone))
    .executeTakeFirst();
  return used !== undefined;
}

/** False if the number has had its trial already. */
export async function claimTrial(
  db: Db,
  keyed: KeyedHash,
  phone: string,
): Promise<boolean> {
  const {numInsertedOrUpdatedRows} = await db
    .insertInto('usedTrials')
    .values({phoneKey: keyed('phone', phone)})
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}
