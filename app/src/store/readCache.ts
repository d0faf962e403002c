// The cache of the server's replies, and the part of it that is kept on the
// device for when there is no signal.
import {DAY, SECOND} from '@boxing-club/contract/club-time';
import type {Endpoint} from '@boxing-club/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  QueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

const STORAGE_KEY = 'account:reads';

/** Raise it when a stored reply changes shape: the old copy is then dropped. */
const CACHE_VERSION = '1';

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

export function createQueries(): QueryClient {
  // `always` means that nothing waits for the network, so nothing is queued.
  const queries = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: 2 * SECOND},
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
const lastGoodReplies = (stored: PersistedClient): string =>
  JSON.stringify({
    ...stored,
    clientState: {
      mutations: [],
      queries: stored.clientState.queries.map(query => ({
        ...query,
        state: {
          ...query.state,
          data: firstPageOnly(query.state.data),
          status: 'success',
          error: null,
          fetchFailureReason: null,
          isInvalidated: true,
        },
      })),
    },
  });

/** Restores the stored replies and stores new ones, until it is stopped. */
export async function keepReads(queries: QueryClient): Promise<() => void> {
  let stopped = false;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient: queries,
    buster: CACHE_VERSION,
    maxAge: 180 * DAY,
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: lastGoodReplies,
      storage: {
        getItem: key => AsyncStorage.getItem(key),
        removeItem: key => AsyncStorage.removeItem(key),
        // Saves are throttled, so one may come due after sign-out.
        setItem: (key, value) => stopped || AsyncStorage.setItem(key, value),
      },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({queryKey: [endpoint], state}) =>
        state.data !== undefined && STORED.includes(endpoint as Endpoint),
    },
  });
  // The library drops a copy that it cannot read; the app then starts empty.
  await restored.catch(() => {});
  return () => {
    stopped = true;
    unsubscribe();
  };
}

export const forgetStoredReads = (): Promise<void> =>
  AsyncStorage.removeItem(STORAGE_KEY);
