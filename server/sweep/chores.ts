// Runs chores in slices so short that a scan behind one hardly waits.
import {setTimeout as sleep} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import type {Club} from '../club';
import type {Chore} from '../database/chore';
import type {Scope} from '../database/store';

const SLICE_MS = 1;
const MOST_IN_A_SLICE = 20;
/** The lock is left free this many times as long as a slice took. */
const REST_PER_WORK = 2;
const LONGEST_REST_MS = 50;

export interface Round {
  /** The time for chores that erase; with null they are left for later. */
  steadyNow: number | null;
  signal?: AbortSignal;
}

async function settleSlice(scope: Scope, chore: Chore): Promise<void> {
  const start = performance.now();
  for (const thing of await chore.due(scope, MOST_IN_A_SLICE)) {
    await chore.settle(scope, thing);
    if (performance.now() - start > SLICE_MS) {
      return;
    }
  }
}

/** Yields after each slice, until nothing is due. */
async function* slicesOf(
  {store}: Pick<Club, 'store'>,
  chore: Chore,
  {steadyNow}: Round,
): AsyncGenerator<void> {
  const fixedNow = chore.erases ? steadyNow : undefined;
  if (fixedNow === null) {
    return;
  }
  const timed = (scope: Scope): Scope => ({
    ...scope,
    now: fixedNow ?? scope.now,
  });
  let before: unknown;
  for (;;) {
    const [next] = await chore.due(timed(store.read()), 1);
    if (next === undefined) {
      return;
    }
    if (isDeepStrictEqual(next, before)) {
      throw new Error('a settled thing is still due');
    }
    before = next;
    const start = performance.now();
    await store.write(scope => settleSlice(timed(scope), chore));
    const rest = (performance.now() - start) * REST_PER_WORK;
    yield sleep(Math.min(rest, LONGEST_REST_MS));
  }
}

/**
 * The chores take turns, so a long one or a failing one holds up no other. Each
 * finds its work again under the lock, so a second process finds it done.
 */
export async function doChores(
  club: Pick<Club, 'store' | 'log'>,
  chores: Chore[],
  round: Round,
): Promise<void> {
  const turns = chores.map(chore => ({
    name: chore.name,
    slices: slicesOf(club, chore, round),
  }));
  for (let turn; !round.signal?.aborted && (turn = turns.shift());) {
    try {
      if (!(await turn.slices.next()).done) {
        turns.push(turn);
      }
    } catch (err) {
      club.log.error({err}, `the sweep failed at ${turn.name}`);
    }
  }
}
