// The cache of the server's replies, and the part of it that is kept on the
// device for when there is no signal.
import {SECOND} from '@boxing-club/contract/club-time';
import type {Endpoint} from '@boxing-club/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  QueryClient,
  dehydrate,
  hydrate,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import {isLineBusy} from './connection';
import {lastClockReading, resumeServerClock} from './serverClock';
import {
  CACHE_VERSION,
  upToDate,
  type StoredRead,
  type StoredReads,
} from './storedFormat';

const STORAGE_KEY = 'account:reads';

/** Nothing else is stored: door codes and the desk's lists stay in memory. */
const STORED: readonly Endpoint[] = [
  'GET /club',
  'GET /me',
  'GET /me/pass',
  'GET /me/orders',
  'GET /me/checkins',
  'GET /me/calendar',
  'GET /me/next-training',
  'GET /branches',
  'GET /branches/:id',
  'GET /groups/:id',
  'GET /coaches',
  'GET /coaches/:id',
];

export const readKey = (endpoint: Endpoint, input: object = {}): QueryKey => [
  endpoint,
  input,
];

export const endpointOf = ({queryKey}: {queryKey: QueryKey}): Endpoint =>
  queryKey[0] as Endpoint;

export const isStored = (query: Query): boolean =>
  query.state.data !== undefined && STORED.includes(endpointOf(query));

export function createQueries(): QueryClient {
  // `always` means that nothing waits for the network, so nothing is queued.
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 2 * SECOND,
        // All is read again once a check-in's verdict is drawn.
        refetchOnMount: () => !isLineBusy(),
      },
      mutations: {networkMode: 'always', gcTime: 0},
      hydrate: {queries: {gcTime: Infinity}},
    },
  });
  for (const endpoint of STORED) {
    queries.setQueryDefaults([endpoint], {gcTime: Infinity});
  }
  return queries;
}

/** Every stored page is read again at each launch, so only the first is kept. */
function firstPageOnly(data: unknown): unknown {
  const {pages, pageParams} = data as Partial<InfiniteData<unknown>>;
  return pages
    ? {pages: pages.slice(0, 1), pageParams: pageParams?.slice(0, 1)}
    : data;
}

/** A read that has since failed is stored as its last good reply. */
const lastGoodReply = (read: StoredRead): StoredRead => ({
  ...read,
  promise: undefined,
  state: {
    ...read.state,
    data: firstPageOnly(read.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

function storedReadsOf(queries: QueryClient): StoredReads {
  const reads = dehydrate(queries, {shouldDehydrateQuery: isStored}).queries;
  return {
    buster: CACHE_VERSION,
    clock: lastClockReading(),
    clientState: {mutations: [], queries: reads.map(lastGoodReply)},
  };
}

async function restore(queries: QueryClient): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  const stored = text && upToDate(JSON.parse(text));
  if (stored) {
    hydrate(queries, stored.clientState);
    if (stored.clock) {
      resumeServerClock(stored.clock);
    }
  }
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** In order, so that a save on its way cannot outlive a sign-out. */
function writeInTurn(write: () => Promise<void>): Promise<void> {
  const written = lastWrite.then(write);
  lastWrite = written.catch(() => {});
  return written;
}

/**
 * Restores the stored replies and stores new ones, until it is stopped. Each is
 * stored at once, since the app may be closed right on a verdict.
 */
export async function keepReads(queries: QueryClient): Promise<() => void> {
  // With a copy that cannot be read, the app starts empty.
  await restore(queries).catch(() => {});
  let unsaved = false;
  const save = async (): Promise<void> => {
    if (unsaved) {
      unsaved = false;
      const text = JSON.stringify(storedReadsOf(queries));
      await AsyncStorage.setItem(STORAGE_KEY, text);
    }
  };
  const unsubscribe = queries.getQueryCache().subscribe(event => {
    const answered =
      event.type === 'updated' && event.action.type === 'success';
    if (answered && isStored(event.query)) {
      unsaved = true;
      // A full disk costs only the offline copy.
      writeInTurn(save).catch(() => {});
    }
  });
  return () => {
    unsaved = false;
    unsubscribe();
  };
}

/** Removes the stored replies, and all else that is kept under `account:`. */
export const forgetStoredAccount = (): Promise<void> =>
  writeInTurn(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(
      keys.filter(key => key.startsWith('account:')),
    );
  });
