import {afterAll, expect, test} from 'vitest';
import {openTestClub} from '../testing/test-club';
import {readClubValue, writeClubValue} from './club-values';
import {migrate} from './migrate';

const club = await openTestClub();
afterAll(club.close);
const {store} = club.inside;

test('a write that fails is rolled back alone, though it arrived with others', async () => {
  const save =
    (phoneKey: string) =>
    async ({db}) => {
      await db.insertInto('usedTrials').values({phoneKey}).execute();
      if (phoneKey === 'b') {
        await db.insertInto('usedTrials').values({phoneKey}).execute();
      }
    };
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map(key => store.write(save(key))),
  );
  expect(outcomes.map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  const rows = await store
    .read()
    .db.selectFrom('usedTrials')
    .selectAll()
    .orderBy('phoneKey')
    .execute();
  expect(rows).toEqual([{phoneKey: 'a'}, {phoneKey: 'c'}]);
});

test('a database of a newer release is refused and left as it is', async () => {
  await store.write(({db}) => writeClubValue(db, 'formatVersion', '999'));
  await expect(migrate(store)).rejects.toThrow('newer release');
  expect(await readClubValue(store.read().db, 'formatVersion')).toBe('999');
});
