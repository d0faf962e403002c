import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import type {Clock} from '../database/store';

/** More than a time service's ordinary correction. */
const JUMP = 30 * SECOND;
export const STEADY_AFTER = 5 * MINUTE;

/** The time, or null while it cannot be trusted with anything that has no undo. */
export type SteadyClock = () => number | null;

/**
 * Holds the clock against a stopwatch, which nobody can set. A start counts as
 * a jump: a machine often boots with the wrong time.
 */
export function steadyClock(
  clock: Clock,
  stopwatch: Clock = () => performance.now(),
): SteadyClock {
  let lead = Infinity;
  let jumpedAt = 0;
  return () => {
    const [now, elapsed] = [clock(), stopwatch()];
    if (Math.abs(now - elapsed - lead) > JUMP) {
      jumpedAt = elapsed;
    }
    lead = now - elapsed;
    return elapsed - jumpedAt >= STEADY_AFTER ? now : null;
  };
}
