import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {keyFileIn} from '../secrets';
import {newStorage} from './storage';

/** Has had a trial and one visit, and holds eight sessions and a seat in a group. */
export const FIXTURE_MEMBER = '+77020000001';

export const fixtureFile = (name = ''): string =>
  join(import.meta.dirname, '../database/fixtures', name);

export async function dataDirWithFixtureKey() {
  const {folder, remove} = await newStorage(true);
  writeFileSync(keyFileIn(folder), 'the key of the fixtures, and no secret');
  return {dataDir: folder, remove};
}
