// Gets one attempt through a weak signal. The server treats copies with the
// same `attemptId` as one, so they may overlap.
import {SECOND} from '@boxing-club/contract/club-time';
import type {DoorAnswer} from './door';

/** How long "Checking" lasts before the result is called unknown. */
export const CHECKING_TIME = 10 * SECOND;

/**
 * The waits after copies that meet silence. Three copies fit into the first
 * four seconds and five into all ten, as many as Android runs to one host.
 */
const WAITS_IN_SILENCE = [1500, 1500, 2000, 2500, CHECKING_TIME];

/** With no network each copy fails at once, so a run of cuts slows down. */
const WAITS_AFTER_CUTS = [0, 0, 250, 500, 1000];
const LONGEST_WAIT_AFTER_CUT = 1500;

export interface ResendLimits {
  /** Aborted when nobody watches any more. */
  leaving: AbortSignal;
  /** Asked before each copy. Answers to earlier ones are still awaited. */
  maySend: () => boolean;
}

/** Timers stand still in the background, and a clock can be set back. */
export function isWithin(span: number, since: number): boolean {
  const passed = Date.now() - since;
  return passed >= 0 && passed < span;
}

/** The first answer to any copy, or null if none comes. It never rejects. */
export function firstAnswer(
  sendCopy: (signal: AbortSignal) => Promise<DoorAnswer | null>,
  {leaving, maySend}: ResendLimits,
): Promise<DoorAnswer | null> {
  return new Promise(resolve => {
    const startedAt = Date.now();
    const copies = new AbortController();
    const deadline = setTimeout(giveUp, CHECKING_TIME);
    let nextCopy: ReturnType<typeof setTimeout> | undefined;
    let underWay = 0;
    let cuts = 0;

    function finish(answer: DoorAnswer | null): void {
      clearTimeout(deadline);
      clearTimeout(nextCopy);
      leaving.removeEventListener('abort', giveUp);
      copies.abort();
      resolve(answer);
    }

    function giveUp(): void {
      finish(null);
    }

    function sendAfter(wait: number): void {
      clearTimeout(nextCopy);
      nextCopy = setTimeout(send, wait);
    }

    async function send(): Promise<void> {
      if (!maySend() || !isWithin(CHECKING_TIME, startedAt)) {
        return underWay === 0 ? giveUp() : undefined;
      }
      sendAfter(WAITS_IN_SILENCE[underWay++] ?? CHECKING_TIME);
      const answer = await sendCopy(copies.signal);
      underWay--;
      if (answer) {
        finish(answer);
      } else if (!copies.signal.aborted) {
        sendAfter(WAITS_AFTER_CUTS[cuts++] ?? LONGEST_WAIT_AFTER_CUT);
      }
    }

    if (leaving.aborted) {
      giveUp();
    } else {
      leaving.addEventListener('abort', giveUp);
      void send();
    }
  });
}
