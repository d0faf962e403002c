// The format in which replies are kept on the device, and the way up to it.
import {clubMoment} from '@boxing-club/contract/club-time';
import type {Endpoint} from '@boxing-club/contract/endpoints';
import type {DehydratedState} from '@tanstack/react-query';
import type {ClockReading} from './serverClock';

/**
 * Raise it when a stored reply changes shape. An older copy is then dropped,
 * but for the replies that `FROM_VERSION_1` or its successor can carry over.
 */
export const CACHE_VERSION: string = '2';

export type StoredRead = DehydratedState['queries'][number];

export interface StoredReads {
  /** The `CACHE_VERSION` that wrote it. */
  buster: string;
  clock?: ClockReading | null;
  clientState: DehydratedState;
}

type Fields = Record<string, unknown>;

const unchanged = (reply: unknown): unknown => reply;

const upgradeBranch = (branch: Fields): Fields => ({
  ...branch,
  closedDates: [],
  address: null,
  phone: null,
});

const upgradePass = (pass: Fields): Fields => ({
  ...pass,
  createdAt: new Date(clubMoment(pass.startsAt as string)).toISOString(),
});

/** So that the first start after an upgrade needs no signal. */
const FROM_VERSION_1: Partial<Record<Endpoint, (reply: never) => unknown>> = {
  'GET /me': unchanged,
  'GET /me/pass': ({
    pass,
    passes,
  }: {
    pass: Fields | null;
    passes: Fields[];
  }) => ({
    pass: pass && upgradePass(pass),
    passes: passes.map(upgradePass),
    bookings: [],
  }),
  'GET /me/checkins': unchanged,
  'GET /me/calendar': unchanged,
  'GET /me/next-training': unchanged,
  'GET /branches': (branches: Fields[]) => branches.map(upgradeBranch),
  'GET /branches/:id': upgradeBranch,
  'GET /coaches': unchanged,
};

/** Null for a copy that this version of the app cannot use. */
export function upToDate(stored: StoredReads): StoredReads | null {
  if (stored.buster !== '1') {
    return stored.buster === CACHE_VERSION ? stored : null;
  }
  const queries = stored.clientState.queries.flatMap(read => {
    const data = FROM_VERSION_1[read.queryKey[0] as Endpoint]?.(
      read.state.data as never,
    );
    return data ? [{...read, state: {...read.state, data}}] : [];
  });
  return {buster: CACHE_VERSION, clientState: {mutations: [], queries}};
}
