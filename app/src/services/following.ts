// How every open screen follows the server and the clock. On each beat, what is
// on screen is read again. The exception is what thousands of idle apps show:
// for those reads the app asks only whether anything has changed, by the pulse.
import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import type {Endpoint, ReplyOf} from '@boxing-club/contract/endpoints';
import {
  LONGEST_TRUSTED,
  PULSE_INTERVAL,
  READS_BY_MARK,
  type Mark,
} from '@boxing-club/contract/pulse';
import {
  focusManager,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {isLineBusy, useConnection} from '../store/connection';
import {endpointOf, readKey} from '../store/readCache';
import {serverNow, turnClockFace} from '../store/serverClock';
import {callClub, probeServer} from './api';
import {isFollowed, rereadAll} from './reads';

const BEAT = 3 * SECOND;

const PULSE_KEY = readKey('GET /me/pulse');

const isUnder = (mark: Mark, query: Query): boolean =>
  (READS_BY_MARK[mark] as readonly Endpoint[]).includes(endpointOf(query));

/** Time alone changes which training is next, and no mark moves for it. */
function hasEnded(query: Query): boolean {
  if (endpointOf(query) !== 'GET /me/next-training') {
    return false;
  }
  const reply = query.state.data as
    ReplyOf<'GET /me/next-training'> | undefined;
  const training = reply?.training;
  return (
    !!training &&
    serverNow() >= Date.parse(training.startsAt) + training.durationMin * MINUTE
  );
}

function isDue(query: Query): boolean {
  const {isInvalidated, status, dataUpdatedAt} = query.state;
  return (
    // Other queries ask the device, which tells when it has something new.
    endpointOf(query).startsWith('GET ') &&
    isFollowed(query) &&
    (!isUnder('own', query) ||
      isInvalidated ||
      status === 'error' ||
      hasEnded(query) ||
      Math.abs(Date.now() - dataUpdatedAt) >= LONGEST_TRUSTED)
  );
}

async function takePulse(queries: QueryClient): Promise<void> {
  // With no earlier pulse, what was read before this one may have changed since.
  const before = queries.getQueryData<ReplyOf<'GET /me/pulse'>>(PULSE_KEY);
  // A query, so that a check-in cancels it with the rest.
  const now = await queries.fetchQuery({
    queryKey: PULSE_KEY,
    queryFn: ({signal}) => callClub('GET /me/pulse', {}, signal),
    staleTime: 0,
    gcTime: Infinity,
  });
  if (now.own !== before?.own) {
    await rereadAll(queries);
  } else if (now.seats !== before.seats) {
    await queries.invalidateQueries({
      predicate: query => isUnder('seats', query),
    });
  }
}

/** Returns the way to stop. */
export function followServer(queries: QueryClient): () => void {
  let beats = 0;
  const timer = setInterval(() => {
    if (!focusManager.isFocused()) {
      return;
    }
    turnClockFace();
    if (isLineBusy() || useConnection.getState().offline) {
      return;
    }
    // A slow reply is left to arrive, or a weak signal would never bring one.
    void queries.refetchQueries({predicate: isDue}, {cancelRefetch: false});
    beats += 1;
    if (queries.isFetching({queryKey: PULSE_KEY})) {
      // Were nothing else heard, one lost pulse would time out as Offline.
      probeServer();
    } else if (beats % (PULSE_INTERVAL / BEAT) === 0) {
      takePulse(queries).catch(() => {});
    }
  }, BEAT);
  const stopResuming = focusManager.subscribe(() => turnClockFace());
  return () => {
    clearInterval(timer);
    stopResuming();
  };
}
