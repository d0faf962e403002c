// Which database the settings name, and whether it and the key belong together.
import {statSync} from 'node:fs';
import {OperatorError} from '../errors/operator-error';
import {keyFileIn, keyedWith, readKey} from '../secrets';
import type {StorageSettings} from '../settings';
import {readClubValue} from './club-values';
import {openPostgresStore} from './postgres';
import {openSqliteStore, sqliteFileIn} from './sqlite';
import type {Db, Store, StoreOptions} from './store';

export const openStore = (
  {DATA_DIR, DATABASE_URL}: StorageSettings,
  options: StoreOptions,
  onLostConnection: (error: Error) => void = () => {},
): Store =>
  DATABASE_URL
    ? openPostgresStore(DATABASE_URL, options, onLostConnection)
    : openSqliteStore(sqliteFileIn(DATA_DIR), options);

/** For start-up and the commands: a store with no time limits, closed afterwards. */
export async function withPatientStore<Result>(
  settings: StorageSettings,
  clock: StoreOptions['clock'],
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = openStore(settings, {clock, patient: true});
  return work(store).finally(() => store.close());
}

/** Makes nothing. Opening a missing SQLite file would, and would discard a WAL that lies beside it. */
export async function holdsClub(settings: StorageSettings): Promise<boolean> {
  const file = sqliteFileIn(settings.DATA_DIR);
  if (
    !settings.DATABASE_URL &&
    !statSync(file, {throwIfNoEntry: false})?.size
  ) {
    return false;
  }
  const tables = await withPatientStore(settings, Date.now, store =>
    store.read().db.introspection.getTables(),
  );
  return tables.some(({name}) => name === 'clubValues');
}

export const databaseName = ({
  DATA_DIR,
  DATABASE_URL,
}: StorageSettings): string =>
  DATABASE_URL ? 'the database at DATABASE_URL' : sqliteFileIn(DATA_DIR);

export async function requireClub(settings: StorageSettings): Promise<void> {
  if (!(await holdsClub(settings))) {
    throw new OperatorError(
      `There is no club in ${databaseName(settings)}: set DATA_DIR and DATABASE_URL as the server has them.`,
    );
  }
}

export const fingerprintOf = (key: string): string =>
  keyedWith(key)('fingerprint');

/** The database's own key, or null while it has none. Any other is refused. */
export async function checkedKey(
  db: Db,
  dataDir: string,
): Promise<string | null> {
  const known = await readClubValue(db, 'keyFingerprint');
  const key = readKey(dataDir);
  const isRight =
    key === null
      ? !known
      : key !== '' && (!known || known === fingerprintOf(key));
  if (isRight) {
    return key;
  }
  const fault =
    key === null
      ? 'missing'
      : key
        ? 'not the one that this database was made with'
        : 'empty';
  throw new OperatorError(
    [
      `The key ${keyFileIn(dataDir)} is ${fault}.`,
      '  Put back the server.key from a backup, or from another server of this club.',
      '  If it is lost for good, run `boxing-club accept-key`: the numbers of deleted accounts can then have a trial again.',
    ].join('\n'),
  );
}
