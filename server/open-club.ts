import type {FastifyBaseLogger} from 'fastify';
import type {Club, ClubSetup} from './club';
import {ensureClubValue} from './database/club-values';
import {migrate} from './database/migrate';
import {
  checkedKey,
  databaseName,
  fingerprintOf,
  holdsClub,
  openStore,
  withPatientStore,
} from './database/storage';
import type {Scope} from './database/store';
import {OperatorError} from './errors/operator-error';
import {kaspiPayments} from './providers/kaspi';
import {
  createKey,
  keyFileIn,
  keyedWith,
  makePrivate,
  newSecret,
  readKey,
} from './secrets';
import type {Settings} from './settings';
import {ensureClubAdmin} from './staff/staff';

/** A key is made only after its database, so a key alone means that the data has gone missing. */
const keyWithoutData = (settings: Settings): OperatorError =>
  new OperatorError(
    [
      `There is no club in ${databaseName(settings)}, but ${keyFileIn(settings.DATA_DIR)} shows that there was one.`,
      '  Check DATA_DIR and DATABASE_URL, or restore a backup (docs/deployment.md says how).',
      '  To start a new club instead, give it a DATA_DIR of its own.',
    ].join('\n'),
  );

/** Gives the key. */
async function prepareData(
  scope: Scope,
  {settings, demo}: ClubSetup,
): Promise<string> {
  const {db} = scope;
  const {DATA_DIR} = settings;
  // The demo shows sign-in codes to anyone, and its admins have made-up numbers.
  const command = demo ? 'demo' : 'serve';
  const madeBy = await ensureClubValue(db, 'madeBy', command);
  if (madeBy !== command) {
    throw new OperatorError(
      `This data belongs to \`boxing-club ${madeBy}\`: give \`${command}\` a folder of its own.`,
    );
  }
  await ensureClubValue(db, 'clubSecret', newSecret());
  await ensureClubAdmin(scope, settings.ADMIN_PHONE);
  const key = (await checkedKey(db, DATA_DIR)) ?? createKey(DATA_DIR);
  await ensureClubValue(db, 'keyFingerprint', fingerprintOf(key));
  makePrivate(keyFileIn(DATA_DIR));
  return key;
}

export async function openClub(
  setup: ClubSetup,
  log: FastifyBaseLogger,
): Promise<Club> {
  const {settings, clock} = setup;
  // In this order, because another process may be making both at this moment.
  const hadKey = readKey(settings.DATA_DIR) !== null;
  const hadClub = await holdsClub(settings);
  if (hadKey && !hadClub) {
    throw keyWithoutData(settings);
  }
  const key = await withPatientStore(settings, clock, async store => {
    if (hadClub) {
      // Before the migration too, so that a refused start changes nothing.
      await checkedKey(store.read().db, settings.DATA_DIR);
    }
    await migrate(store);
    return store.write(scope => prepareData(scope, setup));
  });
  const store = openStore(settings, {clock}, err =>
    log.warn({err}, 'a database connection was lost'),
  );
  const keyed = keyedWith(key);
  return {...setup, store, keyed, log, payments: kaspiPayments(settings)};
}
