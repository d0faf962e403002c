import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {Admission} from '@boxing-club/contract/subjects/door';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {callClub} from '../services/api';
import {readKey} from '../store/readCache';

type HistoryPages = InfiniteData<ReplyOf<'GET /me/checkins'>>;

const historyPages = infiniteQueryOptions({
  queryKey: readKey('GET /me/checkins'),
  queryFn: ({pageParam, signal}) =>
    callClub(
      'GET /me/checkins',
      {query: {cursor: pageParam ?? undefined}},
      signal,
    ),
  initialPageParam: null as string | null,
  getNextPageParam: page => page.next,
});

export const useHistory = (): UseInfiniteQueryResult<HistoryPages> =>
  useInfiniteQuery(historyPages);

export const prefetchHistory = (queries: QueryClient): Promise<void> =>
  queries.prefetchInfiniteQuery(historyPages);

/** Puts a check-in into Home and History at once: the signal may not last. */
export function showAdmission(
  queries: QueryClient,
  {checkIn, pass, nextPass}: Admission,
): void {
  queries.setQueryData<ReplyOf<'GET /me/pass'>>(
    readKey('GET /me/pass'),
    known => {
      const told = nextPass ? [pass, nextPass] : [pass];
      const others = known?.passes.filter(
        ({id}) => !told.some(each => each.id === id),
      );
      return {
        // Home chooses among `passes` by the date, and does not read this one.
        pass: known?.pass ?? null,
        passes: [...told, ...(others ?? [])],
        bookings:
          known?.bookings.filter(({id}) => id !== checkIn.bookingId) ?? [],
      };
    },
  );
  queries.setQueryData(historyPages.queryKey, known => {
    const [first, ...older] = known?.pages ?? [];
    return known && first && !first.items.some(({id}) => id === checkIn.id)
      ? {
          ...known,
          pages: [{...first, items: [checkIn, ...first.items]}, ...older],
        }
      : known;
  });
}
