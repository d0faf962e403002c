// The scanner's steps, from a read to a verdict, with no screen in them.
import {SECOND} from '@boxing-club/contract/club-time';
import {CLUB_WIDE, readDoorCode} from '@boxing-club/contract/door-code';
import {createStore, type StoreApi} from 'zustand';
import {
  SCAN_LIFE,
  startAttempt,
  type Attempt,
  type AttemptStep,
  type Deliver,
} from '../../services/doorAttempt';
import {isWithin} from '../../services/doorResends';

/** After the sheet closes, the camera still sees the poster for a moment. */
const PAUSE_AFTER_CLOSING = 1.5 * SECOND;

/** How long a foreign code is spoken of after it was last in view. */
const FOREIGN_NOTE_TIME = 3 * SECOND;

export interface Scan {
  branchId: string;
  secret: string;
}

export type ScannerNote = 'timed_out' | 'not_club_code';

export type VerdictStep = Extract<AttemptStep, {step: 'verdict'}> & {
  canChooseAgain: boolean;
};

export type DoorStep =
  | {step: 'scanning'; note?: ScannerNote}
  | {step: 'choosing'}
  | {step: 'sending'}
  | VerdictStep;

export interface DoorFlow {
  steps: StoreApi<DoorStep>;
  /** Says whether this read was taken. Only the first of a burst is. */
  read(text: string): boolean;
  choose(branchId: string): void;
  closeChoice(): void;
  chooseAgain(): void;
  /** Says whether the attempt was young enough to be sent again. */
  retry(): boolean;
  scanAgain(): void;
  /** Stops the resends and drops every secret, for good. */
  leave(): void;
}

/**
 * Each action tests the current step and changes it in the same tick, which is
 * what makes thirty reads, or a double tap, one attempt. Secrets live in this
 * closure and nowhere else.
 */
export function createDoorFlow(deliveryOf: (scan: Scan) => Deliver): DoorFlow {
  const steps = createStore<DoorStep>(() => ({step: 'scanning'}));
  const go = (next: DoorStep): void => steps.setState(next, true);
  let left = false;
  const isAt = (step: DoorStep['step']): boolean =>
    !left && steps.getState().step === step;

  let clubCode: {secret: string; scannedAt: number} | null = null;
  let attempt: Attempt | undefined;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let foreignNote: ReturnType<typeof setTimeout> | undefined;
  let closedAt = -Infinity;

  function dropClubCode(): void {
    clubCode = null;
    clearTimeout(expiry);
  }

  function expire(): void {
    dropClubCode();
    const current = steps.getState();
    if (current.step === 'choosing') {
      go({step: 'scanning', note: 'timed_out'});
    } else if (current.step === 'verdict') {
      go({...current, canChooseAgain: false});
    }
  }

  function liveClubCode(): typeof clubCode {
    if (clubCode && !isWithin(SCAN_LIFE, clubCode.scannedAt)) {
      expire();
    }
    return clubCode;
  }

  function follow(next: AttemptStep): void {
    if (next.step === 'sending') {
      return go(next);
    }
    const {reason} = next.verdict;
    const tryElsewhere =
      reason === 'wrong_branch' || reason === 'branch_closed';
    if (!tryElsewhere && !next.canResend) {
      dropClubCode();
    }
    go({...next, canChooseAgain: tryElsewhere && liveClubCode() !== null});
  }

  /** The camera keeps looking: a desk's payment code hangs beside the poster. */
  function noteForeignCode(): void {
    const current = steps.getState();
    if (current.step === 'scanning' && current.note !== 'not_club_code') {
      go({step: 'scanning', note: 'not_club_code'});
    }
    foreignNote = setTimeout(() => go({step: 'scanning'}), FOREIGN_NOTE_TIME);
  }

  function endScan(): void {
    dropClubCode();
    clearTimeout(foreignNote);
    attempt?.leave();
  }

  function resume(): void {
    endScan();
    go({step: 'scanning'});
  }

  return {
    steps,

    leave() {
      left = true;
      endScan();
    },

    scanAgain() {
      if (isAt('verdict')) {
        resume();
      }
    },

    read(text) {
      if (!isAt('scanning') || isWithin(PAUSE_AFTER_CLOSING, closedAt)) {
        return false;
      }
      clearTimeout(foreignNote);
      const code = readDoorCode(text);
      if (!code) {
        noteForeignCode();
      } else if (code.target === CLUB_WIDE) {
        clubCode = {secret: code.secret, scannedAt: Date.now()};
        expiry = setTimeout(expire, SCAN_LIFE);
        go({step: 'choosing'});
      } else {
        const scan = {branchId: code.target, secret: code.secret};
        attempt = startAttempt(deliveryOf(scan), follow);
      }
      return code !== null;
    },

    choose(branchId) {
      const code = liveClubCode();
      if (code && isAt('choosing')) {
        const deliver = deliveryOf({branchId, secret: code.secret});
        attempt = startAttempt(deliver, follow, code.scannedAt);
      }
    },

    closeChoice() {
      if (isAt('choosing')) {
        closedAt = Date.now();
        resume();
      }
    },

    chooseAgain() {
      const current = steps.getState();
      if (current.step === 'verdict' && current.canChooseAgain) {
        go(
          liveClubCode()
            ? {step: 'choosing'}
            : {step: 'scanning', note: 'timed_out'},
        );
      }
    },

    retry: () => isAt('verdict') && attempt?.retry() === true,
  };
}
