// The life of one attempt, a member's or the desk's, with no screen in it.
import {MINUTE} from '@boxing-club/contract/club-time';
import {nanoid} from 'nanoid/non-secure';
import {
  isUnsettled,
  type DoorAnswer,
  type OpenAttempt,
  type Verdict,
} from './door';
import {isWithin, type ResendLimits} from './doorResends';

/** A scan shows that the member is at the door, but only for this long. */
export const SCAN_LIFE = 2 * MINUTE;

/** Runs one round of resends. It never rejects. */
export type Deliver = (
  attempt: OpenAttempt,
  limits: ResendLimits,
) => Promise<DoorAnswer | null>;

export type AttemptStep =
  | {step: 'sending'}
  | {
      step: 'verdict';
      verdict: Verdict;
      /** Retry would send the attempt again, and so could deduct. */
      canResend: boolean;
    };

export interface Attempt {
  /** Sends it again while it is young. False when it can only be looked up. */
  retry(): boolean;
  /** After this it sends nothing and reports nothing. */
  leave(): void;
}

export function startAttempt(
  firstDeliver: Deliver,
  onStep: (step: AttemptStep) => void,
  scannedAt: number = Date.now(),
): Attempt {
  const attemptId = nanoid();
  const leaving = new AbortController();
  const expiry = setTimeout(expire, scannedAt + SCAN_LIFE - Date.now());
  // It holds the scanned secret, so it is let go as soon as it is of no use.
  let deliver: Deliver | null = firstDeliver;
  let attempt: OpenAttempt;
  let shown: Verdict | null = null;

  const maySend = (): boolean =>
    deliver !== null && isWithin(SCAN_LIFE, scannedAt);

  function dropSecret(): void {
    deliver = null;
    clearTimeout(expiry);
  }

  function show(verdict: Verdict): void {
    shown = verdict;
    if (!isUnsettled(verdict)) {
      dropSecret();
    }
    if (!leaving.signal.aborted) {
      onStep({step: 'verdict', verdict, canResend: maySend()});
    }
  }

  function expire(): void {
    dropSecret();
    if (shown && isUnsettled(shown)) {
      show({reason: 'unknown', attempt});
    }
  }

  async function send(round: Deliver): Promise<void> {
    shown = null;
    attempt = {attemptId, sentAt: Date.now()};
    onStep({step: 'sending'});
    const answer = await round(attempt, {leaving: leaving.signal, maySend});
    show(answer ?? {reason: 'unknown', attempt});
  }

  void send(firstDeliver);
  return {
    retry() {
      if (!deliver || !maySend()) {
        expire();
        return false;
      }
      if (shown) {
        void send(deliver);
      }
      return true;
    },
    leave() {
      dropSecret();
      leaving.abort();
    },
  };
}
