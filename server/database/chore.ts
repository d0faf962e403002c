import type {Scope} from './store';

/**
 * Something that time alone changes. The sweep asks what is due with no lock
 * held, and only if something is does it ask again under the lock, and settle a
 * few things at a time.
 */
export interface Chore<Thing = unknown> {
  name: string;
  /** It destroys data, so it waits until the clock has kept steady for a while. */
  erases?: true;
  /** At most `limit` things, found by an index. It must not write. */
  due(scope: Scope, limit: number): Promise<Thing[]>;
  /** Afterwards the thing is no longer due. */
  settle(scope: Scope, thing: Thing): Promise<unknown>;
}

/** Infers `Thing` from `due`. */
export const chore = <Thing>(parts: Chore<Thing>): Chore<Thing> => parts;
