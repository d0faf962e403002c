import {randomUUID} from 'node:crypto';
import {v7} from 'uuid';

/**
 * Sorts by the time of making, so that an insert touches the end of an index.
 * The first release's ids begin with a digit; the letter puts these after them.
 */
export const newId = (): string => `u${v7().replaceAll('-', '')}`;

/** Short, because it is printed in the door code. Hex can never spell `club`. */
export const newBranchId = (): string => randomUUID().slice(0, 8);
