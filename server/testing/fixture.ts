import Database from 'better-sqlite3';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import pg from 'pg';
import {MIGRATIONS, migrate} from '../database/migrate';
import {openPostgresStore} from '../database/postgres';
import {sqliteFileIn} from '../database/sqlite';
import {keyFileIn} from '../secrets';
import {newStorage, type Storage} from './storage';

/** Has had a trial and one check-in, and holds eight sessions and a seat in a group. */
export const FIXTURE_MEMBER = '+77020000001';

export const fixtureFile = (name = ''): string =>
  join(import.meta.dirname, '../database/fixtures', name);

export function writeFixtureKey(dataDir: string): void {
  mkdirSync(dataDir, {recursive: true});
  writeFileSync(keyFileIn(dataDir), 'the key of the fixtures, and no secret');
}

/** A copy in memory, which a test may change before restoring it. */
export const readFixture = (name: string) =>
  new Database(readFileSync(fixtureFile(name)));

/** In the order in which they were made, so each comes after those that it points to. */
export function rowsByTable(sqlite: Database.Database): Record<string, any[]> {
  const names = sqlite
    .prepare(
      "select name from sqlite_schema where type = 'table' order by rowid",
    )
    .pluck()
    .all();
  return Object.fromEntries(
    names.map(name => [name, sqlite.prepare(`select * from "${name}"`).all()]),
  );
}

async function copyToPostgres(tables: Record<string, any[]>, url: string) {
  const format = tables.clubValues!.find(({name}) => name === 'formatVersion');
  const store = openPostgresStore(
    url,
    {clock: Date.now, patient: true},
    () => {},
  );
  await migrate(store, MIGRATIONS.slice(0, Number(format.value)));
  await store.close();
  const client = new pg.Client(url);
  await client.connect();
  for (const [table, rows] of Object.entries(tables)) {
    for (const row of rows) {
      const columns = Object.keys(row);
      await client.query(
        `insert into "${table}" ("${columns.join('","')}") values (${columns.map((_, index) => `$${index + 1}`)}) on conflict do nothing`,
        Object.values(row),
      );
    }
  }
  await client.end();
}

/** The fixture as its own release stored it, on the database that the tests run on. */
export async function restoreFixture(
  fixture: Database.Database,
): Promise<Storage> {
  const storage = await newStorage();
  const {DATA_DIR, DATABASE_URL} = storage.settings;
  writeFixtureKey(DATA_DIR);
  if (DATABASE_URL) {
    await copyToPostgres(rowsByTable(fixture), DATABASE_URL);
  } else {
    writeFileSync(sqliteFileIn(DATA_DIR), fixture.serialize());
  }
  return storage;
}
