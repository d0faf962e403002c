import {rmSync} from 'node:fs';
import {writeClubValue} from '../database/club-values';
import {
  fingerprintOf,
  requireClub,
  withPatientStore,
} from '../database/storage';
import {claimTrial} from '../orders/trials';
import {createKey, keyFileIn, keyedWith, readKey} from '../secrets';
import {StorageSettings, readSettings} from '../settings';

/** For a key that is lost for good: the one in `DATA_DIR`, or else a new one, becomes the club's. */
export async function acceptKey(): Promise<void> {
  const settings = readSettings(StorageSettings, process.env);
  const {DATA_DIR} = settings;
  await requireClub(settings);
  if (readKey(DATA_DIR) === '') {
    rmSync(keyFileIn(DATA_DIR));
  }
  const key = readKey(DATA_DIR) ?? createKey(DATA_DIR);
  await withPatientStore(settings, Date.now, store =>
    store.write(async ({db}) => {
      await writeClubValue(db, 'keyFingerprint', fingerprintOf(key));
      // Trials are remembered under the key, so those whose number is still known are noted anew.
      const tried = await db
        .selectFrom('passes')
        .innerJoin('users', 'users.id', 'passes.userId')
        .select('users.phone')
        .where('passes.kind', '=', 'trial')
        .where('users.phone', '<>', '')
        .execute();
      for (const {phone} of tried) {
        await claimTrial(db, keyedWith(key), phone);
      }
    }),
  );
  console.log(
    `${keyFileIn(DATA_DIR)} is now the club's key. Give every server of this club a copy, start them, and take a backup.`,
  );
}
