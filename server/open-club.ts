import type {FastifyBaseLogger} from 'fastify';
import type {Club, ClubSetup} from './club';
import {ensureClubValue} from './database/club-values';
import {migrate} from './database/migrate';
import {openPostgresStore} from './database/postgres';
import {openSqliteStore, sqliteFileIn} from './database/sqlite';
import {OperatorError} from './errors/operator-error';
import {kaspiPayments} from './providers/kaspi';
import {loadKey, newSecret} from './secrets';
import {ensureClubAdmin} from './staff/staff';

async function prepareData({
  store,
  keyed,
  settings,
  demo,
  log,
}: Club): Promise<void> {
  await migrate(store);
  await store.write(async scope => {
    // The demo shows sign-in codes to anyone, and its admins have made-up numbers.
    const command = demo ? 'demo' : 'serve';
    const madeBy = await ensureClubValue(scope.db, 'madeBy', command);
    if (madeBy !== command) {
      throw new OperatorError(
        `This data belongs to \`boxing-club ${madeBy}\`: give \`${command}\` a folder of its own.`,
      );
    }
    await ensureClubValue(scope.db, 'clubSecret', newSecret());
    const fingerprint = keyed('fingerprint');
    const known = await ensureClubValue(
      scope.db,
      'keyFingerprint',
      fingerprint,
    );
    if (known !== fingerprint) {
      log.warn(
        'server.key in DATA_DIR is not the key that this database was made with: earlier trials are forgotten, and sign-in fails between processes whose keys differ',
      );
    }
    await ensureClubAdmin(scope, settings.ADMIN_PHONE);
  });
}

export async function openClub(
  setup: ClubSetup,
  log: FastifyBaseLogger,
): Promise<Club> {
  const {settings, clock} = setup;
  const keyed = loadKey(settings.DATA_DIR);
  const store = settings.DATABASE_URL
    ? openPostgresStore(settings.DATABASE_URL, clock, err =>
        log.warn({err}, 'a database connection was lost'),
      )
    : openSqliteStore(sqliteFileIn(settings.DATA_DIR), clock);
  const club = {...setup, store, keyed, log, payments: kaspiPayments(settings)};
  try {
    await prepareData(club);
  } catch (error) {
    await store.close();
    throw error;
  }
  return club;
}
