import type {Db} from './store';

type ValueName =
  'formatVersion' | 'madeBy' | 'demoHome' | 'clubSecret' | 'keyFingerprint';

export async function readClubValue(
  db: Db,
  name: ValueName,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('clubValues')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeClubValue(
  db: Db,
  name: ValueName,
  value: string,
): Promise<void> {
  await db
    .insertInto('clubValues')
    .values({name, value})
    .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
    .execute();
}

/** The stored value, which becomes `first` if there is none yet. */
export async function ensureClubValue(
  db: Db,
  name: ValueName,
  first: string,
): Promise<string> {
  const value = (await readClubValue(db, name)) ?? first;
  await writeClubValue(db, name, value);
  return value;
}
