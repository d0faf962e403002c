// The two hooks that every resource's hooks are made from.
import type {Endpoint, ReplyOf} from '@boxing-club/contract/endpoints';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {callClub, type CallInput} from '../services/api';
import {readKey} from '../store/readCache';
import {useServerMinute} from './clock';

export type Read<E extends Endpoint> = UseQueryResult<ReplyOf<E>>;
export type Write<E extends Endpoint> = UseMutationResult<
  ReplyOf<E>,
  Error,
  CallInput<E>
>;

/**
 * While it is on screen a read follows the server (`services/following.ts`),
 * and its component follows the clock. Neither needs a timer of its own.
 */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
  options?: Omit<UseQueryOptions<ReplyOf<E>>, 'queryKey' | 'queryFn'>,
): Read<E> {
  useServerMinute();
  return useQuery({
    queryKey: readKey(endpoint, input),
    queryFn: ({signal}) => callClub(endpoint, input, signal),
    ...options,
  });
}

/** Marks all reads out of date, and asks again for those on screen. */
export function useReread(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries();
}

/**
 * A change. Afterwards everything is read again, also after a failure, since a
 * refusal or a lost reply means that the screen may be out of date. `shownBy`
 * names the read that the reply itself answers, which then need not wait.
 */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  shownBy?: (reply: ReplyOf<E>) => ReturnType<typeof readKey>,
): Write<E> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: CallInput<E>) => callClub(endpoint, input),
    onSettled: reply => {
      if (reply && shownBy) {
        queries.setQueryData<unknown>(shownBy(reply), reply);
      }
      void queries.invalidateQueries();
    },
  });
}
