import Database from 'better-sqlite3';
import {copyFileSync, readdirSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';
import {
  FIXTURE_MEMBER,
  dataDirWithFixtureKey,
  fixtureFile,
} from '../testing/fixture';
import {about, expectOutcome, openTestClub} from '../testing/test-club';
import {sqliteFileIn} from './sqlite';

function rowsByTable(file: string): Record<string, unknown[]> {
  const sqlite = new Database(file);
  const names = sqlite
    .prepare(
      "select name from sqlite_schema where type = 'table' and name <> 'clubValues'",
    )
    .pluck()
    .all();
  const tables = names.map(name => [
    name,
    sqlite.prepare(`select * from "${name}" order by rowid`).all(),
  ]);
  sqlite.close();
  return Object.fromEntries(tables);
}

test.each(readdirSync(fixtureFile()))(
  '%s opens whole, and its members carry on',
  async name => {
    const {dataDir, remove} = await dataDirWithFixtureKey();
    onTestFinished(remove);
    const file = sqliteFileIn(dataDir);
    copyFileSync(fixtureFile(name), file);
    const before = rowsByTable(file);
    expect(
      Object.keys(before).filter(table => before[table]!.length === 0),
    ).toEqual([]);

    const club = await openTestClub({
      settings: {DATABASE_URL: '', DATA_DIR: dataDir},
    });
    onTestFinished(club.close);
    expect(rowsByTable(file)).toMatchObject(before);

    club.travel(2, '17:00');
    const member = await club.signIn(FIXTURE_MEMBER);
    const id = (await member.call('GET /me')).homeBranchId!;
    const products = await member.call(
      'GET /branches/:id/products',
      about({id}),
    );
    expect(new Set(products.map(({kind}) => kind))).toEqual(
      new Set(['membership']),
    );
    expect((await member.call('GET /me/checkins')).items).toHaveLength(1);
    expect((await member.call('GET /me/notifications')).items).toHaveLength(2);
    const admission = await expectOutcome(
      member.scan({id, ...(await club.doorCode(id))}),
      'ok',
    );
    expect(admission).toMatchObject({
      pass: {sessionsLeft: 7},
      training: {kind: 'group'},
    });
  },
);
