// A rolling set of backups in DATA_DIR/backups, a folder for each club date.
import {DAY, HOUR, clubDate, clubMoment} from '@boxing-club/contract/club-time';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import type {Club} from '../club';
import type {copyDataFolder} from '../database/snapshot';
import {inThread} from '../threads';
import type {Duty} from './sweep';

const KEPT = 7;
/** A deleted account is promised to be gone in 30 days, also when the server was off for some of them. */
const OLDEST = 30 * DAY;
const RETRY_AFTER = HOUR;
/** Anything else in the folder is the operator's own, and is left alone. */
const OWN_NAME = /^(\d{4}-\d\d-\d\d)(\.partial-\w+)?$/;

const remove = (folder: string): Promise<void> =>
  rm(folder, {recursive: true, force: true});

async function makeBackup(
  {settings, assetsDir}: Club,
  folder: string,
): Promise<void> {
  const draft = await mkdtemp(`${folder}.partial-`);
  try {
    await inThread<typeof copyDataFolder>(
      assetsDir,
      'backup',
      settings.DATA_DIR,
      draft,
    );
    await rename(draft, folder);
  } catch (error) {
    // Unless another process has made it meanwhile.
    if (!existsSync(folder)) {
      throw error;
    }
  } finally {
    await remove(draft);
  }
}

/** By distance from today, so that one dated by a wrong clock goes first, and never displaces a true one. */
async function removeOldBackups(root: string, now: number): Promise<void> {
  const today = clubDate(now);
  const own = (await readdir(root)).flatMap(name => {
    const [, date, draft] = OWN_NAME.exec(name) ?? [];
    return date ? [{name, date, draft, age: now - clubMoment(date)}] : [];
  });
  const kept = own
    .filter(({draft, age}) => !draft && age < OLDEST)
    .sort((one, other) => Math.abs(one.age) - Math.abs(other.age))
    .slice(0, KEPT);
  for (const each of own) {
    // Today's draft may be another process's work in hand.
    if (!kept.includes(each) && each.date !== today) {
      await remove(join(root, each.name));
    }
  }
}

export function dailyBackups(): Duty {
  let failedAt = -Infinity;
  return async function backUpDaily(club, {steadyNow}) {
    const root = join(club.settings.DATA_DIR, 'backups');
    const todays = join(root, clubDate(club.clock()));
    await mkdir(root, {recursive: true, mode: 0o700});
    if (!existsSync(todays) && performance.now() - failedAt > RETRY_AFTER) {
      await makeBackup(club, todays).catch(err => {
        failedAt = performance.now();
        club.log.error({err}, 'the daily backup failed; next try in an hour');
      });
    }
    if (steadyNow !== null) {
      await removeOldBackups(root, steadyNow);
    }
  };
}
