import type {ListChanges} from '@boxing-club/contract/list-changes';

// Both sides of each comparison come out of one schema, so their keys are in one order.
const same = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/**
 * The fields of `now` that differ from any earlier state. A save whose reply
 * was lost is such a state: a value put back after it must be sent too.
 */
export const changesSince = <Values extends object>(
  earlier: Values[],
  now: Values,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(now).filter(([name, value]) =>
      earlier.some(state => !same(state[name as keyof Values], value)),
    ),
  ) as Partial<Values>;

/** The same for a list of ids: what must be put in and taken out. */
export const listChangesSince = (
  earlier: string[][],
  now: string[],
): ListChanges => ({
  add: now.filter(id => earlier.some(ids => !ids.includes(id))),
  remove: [...new Set(earlier.flat())].filter(id => !now.includes(id)),
});
