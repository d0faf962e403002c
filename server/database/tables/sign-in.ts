import type {Flag} from './columns';

/** Numbers, network addresses and codes are all stored as keyed hashes. */
export interface SignInTables {
  signInCodes: {
    id: string;
    phoneKey: string;
    /** Who asked for it; null if it was not asked for over the network. */
    addressKey: string | null;
    codeHash: string;
    sentAt: number;
    resendAt: number;
    /** The number had no account. */
    toNewNumber: Flag;
    /** The gateway never answered, so the text may or may not have gone. */
    inDoubt: Flag;
    state: 'waiting' | 'used' | 'void';
  };
  wrongGuesses: {
    id: string;
    phoneKey: string;
    at: number;
    /** No sign-in or lock has come since, so it counts toward the five in a row. */
    inRun: Flag;
    /** The end of the lock that it set off, or 0. */
    lockedUntil: number;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: number;
    /** It was made with the store reviewers' fixed code. */
    byReviewCode: Flag | null;
  };
}
