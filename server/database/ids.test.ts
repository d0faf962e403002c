import {expect, test} from 'vitest';
import {newId} from './ids';

test("ids sort in the order of their making, after the first release's", () => {
  const ids = ['0hq3k5u0w001f3a9c2e', ...Array.from({length: 5000}, newId)];
  expect([...new Set(ids)].sort()).toEqual(ids);
});
