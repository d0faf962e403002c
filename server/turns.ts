import pLimit from 'p-limit';
import {Refusal} from './errors/refusal';

const RETRY_AFTER_SEC = 5;

export type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs costly work so many at a time, and refuses at once when the line is full. */
export function takingTurns(limits: {atOnce: number; waiting: number}): Turns {
  const limit = pLimit(limits.atOnce);
  let inHand = 0;
  return async work => {
    if (inHand >= limits.atOnce + limits.waiting) {
      throw new Refusal('rate_limited', {retryAfterSec: RETRY_AFTER_SEC});
    }
    inHand++;
    return limit(work).finally(() => inHand--);
  };
}
