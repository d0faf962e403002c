import {SECOND} from '@boxing-club/contract/club-time';
import {PROBLEMS, type Problem} from '@boxing-club/contract/problems';
import {REASONS, type Reason} from '@boxing-club/contract/refusals';

/** A "no" with a coded reason. Rules throw it; `errors.ts` alone turns it into HTTP. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    readonly details: Record<string, unknown> = {},
    message: string = REASONS[reason][1],
  ) {
    super(message);
  }
}

export const badField = (field: string, problem: Problem): Refusal =>
  new Refusal(
    'invalid_input',
    {field, problem},
    `${field}: ${PROBLEMS[problem]}`,
  );

export const waitUntil = (
  moment: number,
  now: number,
): {retryAfterSec: number} => ({
  retryAfterSec: Math.ceil((moment - now) / SECOND),
});

/** The thing that a path names, or, with `field`, that an input names. */
export function found<Thing>(thing: Thing | undefined, field?: string): Thing {
  if (thing === undefined) {
    throw field ? badField(field, 'unknown_id') : new Refusal('not_found');
  }
  return thing;
}

/** For a refusal that a write returns instead of throwing, so that its record is kept. */
export function unlessRefused<Result>(outcome: Result | Refusal): Result {
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}
