// The scanner's steps, from a read to a verdict, with no screen in them.
import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import {CLUB_WIDE, readDoorCode} from '@boxing-club/contract/door-code';
import {nanoid} from 'nanoid/non-secure';
import {createStore, type StoreApi} from 'zustand';
import {isUnsettled, type Verdict} from '../../services/door';

/** How long a scanned club-wide code can still be used to choose a branch. */
const SECRET_LIFE = 2 * MINUTE;

/** After the sheet closes, the camera still sees the poster for a moment. */
const PAUSE_AFTER_CLOSING = 1.5 * SECOND;

export interface Attempt {
  branchId: string;
  secret: string;
  attemptId: string;
}

export type DoorStep =
  | {step: 'scanning'; timedOut?: boolean}
  | {step: 'choosing'}
  | {step: 'sending'}
  | {step: 'verdict'; verdict: Verdict; canChooseAgain: boolean};

export interface DoorFlow {
  steps: StoreApi<DoorStep>;
  /** Says whether this read was taken. Only the first of a burst is. */
  read(text: string): boolean;
  choose(branchId: string): void;
  closeChoice(): void;
  chooseAgain(): void;
  retry(): void;
  scanAgain(): void;
  /** Drops every secret. */
  leave(): void;
}

/**
 * Each action tests the current step and changes it in the same tick, which is
 * what makes thirty reads, or a double tap, one request. Secrets live in this
 * closure and nowhere else.
 */
export function createDoorFlow(
  send: (attempt: Attempt) => Promise<Verdict>,
): DoorFlow {
  const steps = createStore<DoorStep>(() => ({step: 'scanning'}));
  const go = (next: DoorStep): void => steps.setState(next, true);
  const isAt = (step: DoorStep['step']): boolean =>
    steps.getState().step === step;

  let clubCode: {secret: string; scannedAt: number} | null = null;
  let unsettled: Attempt | null = null;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let deafUntil = 0;

  function dropClubCode(): void {
    clubCode = null;
    clearTimeout(expiry);
  }

  function expire(): void {
    dropClubCode();
    const current = steps.getState();
    if (current.step === 'choosing') {
      go({step: 'scanning', timedOut: true});
    } else if (current.step === 'verdict') {
      go({...current, canChooseAgain: false});
    }
  }

  /** Looks at the clock too, since timers stand still in the background. */
  function clubSecret(): string | undefined {
    if (clubCode && Date.now() - clubCode.scannedAt >= SECRET_LIFE) {
      expire();
    }
    return clubCode?.secret;
  }

  async function ask(attempt: Attempt): Promise<void> {
    go({step: 'sending'});
    unsettled = attempt;
    const verdict = await send(attempt);
    if (!isUnsettled(verdict)) {
      unsettled = null;
      if (
        verdict.reason !== 'wrong_branch' &&
        verdict.reason !== 'branch_closed'
      ) {
        dropClubCode();
      }
    }
    go({
      step: 'verdict',
      verdict,
      canChooseAgain: !unsettled && clubSecret() !== undefined,
    });
  }

  function leave(): void {
    dropClubCode();
    unsettled = null;
  }

  function resume(): void {
    leave();
    go({step: 'scanning'});
  }

  return {
    steps,
    leave,

    scanAgain() {
      if (isAt('verdict')) {
        resume();
      }
    },

    read(text) {
      if (!isAt('scanning') || Date.now() < deafUntil) {
        return false;
      }
      const code = readDoorCode(text);
      if (!code) {
        go({
          step: 'verdict',
          verdict: {reason: 'not_club_code'},
          canChooseAgain: false,
        });
      } else if (code.target === CLUB_WIDE) {
        clubCode = {secret: code.secret, scannedAt: Date.now()};
        expiry = setTimeout(expire, SECRET_LIFE);
        go({step: 'choosing'});
      } else {
        void ask({
          branchId: code.target,
          secret: code.secret,
          attemptId: nanoid(),
        });
      }
      return true;
    },

    choose(branchId) {
      const secret = clubSecret();
      if (secret && isAt('choosing')) {
        void ask({branchId, secret, attemptId: nanoid()});
      }
    },

    closeChoice() {
      if (isAt('choosing')) {
        deafUntil = Date.now() + PAUSE_AFTER_CLOSING;
        resume();
      }
    },

    chooseAgain() {
      if (isAt('verdict') && !unsettled) {
        go(
          clubSecret()
            ? {step: 'choosing'}
            : {step: 'scanning', timedOut: true},
        );
      }
    },

    retry() {
      if (unsettled && isAt('verdict')) {
        void ask(unsettled);
      }
    },
  };
}
