import {randomUUID} from 'node:crypto';

let lastTick = 0;

/** Sorts by the time of making, so that an insert touches the end of an index. */
export function newId(): string {
  lastTick = Math.max(lastTick + 1, Date.now() * 1000);
  return lastTick.toString(36).padStart(11, '0') + randomUUID().slice(0, 8);
}

/** Short, because it is printed in the door code. Hex can never spell `club`. */
export const newBranchId = (): string => randomUUID().slice(0, 8);
