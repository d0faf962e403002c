// Reading again, and holding reads back.
import type {Query, QueryClient} from '@tanstack/react-query';
import {useConnection} from '../store/connection';
import {endpointOf, isStored} from '../store/readCache';
import {useSignIn} from '../store/signIn';

/** On screen, or the user's own and wanted later with no signal, as History is. */
export const isFollowed = (query: Query): boolean =>
  query.isActive() ||
  (isStored(query) &&
    query.options.queryFn !== undefined &&
    endpointOf(query).startsWith('GET /me/'));

/** Marks all reads out of date, and asks again for those that are followed. */
export function rereadAll(queries: QueryClient): Promise<void> {
  void queries.invalidateQueries({refetchType: 'none'});
  return queries.refetchQueries({predicate: isFollowed});
}

const countUrgent = (change: number): void =>
  useConnection.setState(({urgentCalls}) => ({
    urgentCalls: urgentCalls + change,
  }));

/**
 * Gives a check-in the connection to itself, and reads everything afterwards.
 * Android runs five calls to a host at once, and on a weak signal stalled reads
 * would fill them.
 */
export async function aheadOfReads<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  const {queries} = useSignIn.getState();
  countUrgent(1);
  void queries.cancelQueries();
  try {
    return await work();
  } finally {
    countUrgent(-1);
    void rereadAll(queries);
  }
}
