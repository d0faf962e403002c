import {withListChanges} from '@boxing-club/contract/list-changes';
import fc from 'fast-check';
import {changesSince, listChangesSince} from './changes';

const SEEDED = {seed: 14, numRuns: 300};
const IDS = ['a', 'b', 'c', 'd'];
const lists = fc.subarray(IDS);
const records = fc.record({price: fc.nat(2), days: fc.subarray([1, 2])});

test('whichever earlier try the server took, the changes bring it to what the form shows', () => {
  fc.assert(
    fc.property(fc.array(records, {minLength: 1}), records, (earlier, now) => {
      for (const held of earlier) {
        expect({...held, ...changesSince(earlier, now)}).toEqual(now);
      }
    }),
    SEEDED,
  );
  fc.assert(
    fc.property(fc.array(lists, {minLength: 1}), lists, (earlier, now) => {
      for (const held of earlier) {
        const after = withListChanges(held, listChangesSince(earlier, now));
        expect(after.sort()).toEqual(now);
      }
    }),
    SEEDED,
  );
});

test('what was not touched in the form stays as someone else left it', () => {
  fc.assert(
    fc.property(lists, lists, lists, (opened, now, theirs) => {
      const after = withListChanges(theirs, listChangesSince([opened], now));
      for (const id of IDS) {
        const touched = opened.includes(id) !== now.includes(id);
        expect(after.includes(id)).toBe((touched ? now : theirs).includes(id));
      }
    }),
    SEEDED,
  );
  const opened = {price: 1, days: [1, 2]};
  expect(changesSince([opened], {price: 2, days: [1, 2]})).toEqual({price: 2});
});
