// What a verdict has become since it was given.
import {WAITING_STATUSES} from '@boxing-club/contract/club-rules';
import {SECOND} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {isAdmission, type OpenAttempt, type Verdict} from '../services/door';
import {CHECKING_TIME} from '../services/doorResends';
import {useRead} from './calls';
import {showAdmission} from './history';
import {livePasses} from './passes';

/** Until then a copy may still be on its way, so finding nothing proves nothing. */
const LAST_COPY_LANDED = CHECKING_TIME + 5 * SECOND;

interface LookedUp {
  data: ReplyOf<'GET /attempts/:id'> | undefined;
  dataUpdatedAt: number;
}

function outcomeOf(
  {sentAt}: OpenAttempt,
  {data, dataUpdatedAt}: LookedUp,
): Verdict | null {
  if (data?.undone) {
    return {reason: 'undone'};
  }
  if (data?.admission) {
    return {...data.admission, reason: 'admitted'};
  }
  return dataUpdatedAt - sentAt >= LAST_COPY_LANDED
    ? {reason: 'not_recorded'}
    : null;
}

export interface SettlingVerdict {
  verdict: Verdict;
  /** Asks now. A look-up never deducts. */
  lookUp: () => Promise<unknown>;
}

/** Looks an unknown result up until it is known. `userId` is for the desk's. */
export function useSettlingVerdict(
  given: Verdict,
  userId?: string,
): SettlingVerdict {
  const queries = useQueryClient();
  const attempt = given.reason === 'unknown' ? given.attempt : null;
  const read = useRead(
    'GET /attempts/:id',
    {id: attempt?.attemptId ?? '', query: {userId}},
    {enabled: ({state}) => attempt !== null && !outcomeOf(attempt, state)},
  );
  const ownAdmission =
    userId || read.data?.undone ? null : read.data?.admission;
  useEffect(() => {
    if (ownAdmission && read.isFetchedAfterMount) {
      showAdmission(queries, ownAdmission);
    }
  }, [ownAdmission, read.isFetchedAfterMount, queries]);
  return {
    verdict: (attempt && outcomeOf(attempt, read)) ?? given,
    lookUp: async () => attempt && read.refetch(),
  };
}

function useUndone(verdict: Verdict): boolean {
  const id = isAdmission(verdict) ? verdict.checkIn.id : '';
  return (
    useRead(
      'GET /checkins/:id',
      {id},
      {enabled: id !== '', initialData: {undone: false}},
    ).data?.undone === true
  );
}

/** A refusal for want of a pass, once the desk or Kaspi has been asked for money. */
function useAfterPayment(verdict: Verdict): Verdict {
  const wanting =
    verdict.reason === 'no_valid_pass' || verdict.reason === 'wrong_branch'
      ? verdict
      : null;
  const waiting = wanting?.reason === 'no_valid_pass' ? wanting : null;
  const order = useRead(
    'GET /orders/:id',
    {id: waiting?.order?.id ?? ''},
    {enabled: Boolean(waiting?.order)},
  ).data;
  const passes = useRead('GET /me/pass', {}, {enabled: wanting !== null});
  // What was read before the refusal is older than the refusal.
  const sold =
    passes.isFetchedAfterMount &&
    passes.isSuccess &&
    livePasses(passes.data.passes).some(
      pass => pass.branchId === wanting?.branch.id,
    );

  if (sold || order?.passId) {
    return {reason: 'pass_ready'};
  }
  return waiting && order && !WAITING_STATUSES.includes(order.status)
    ? {...waiting, detail: 'none', order: null}
    : verdict;
}

/** A member's own verdict, which follows what the desk does about it. */
export function useFollowedVerdict(given: Verdict): SettlingVerdict {
  const {verdict, lookUp} = useSettlingVerdict(given);
  const afterPayment = useAfterPayment(verdict);
  return {
    verdict: useUndone(verdict) ? {reason: 'undone'} : afterPayment,
    lookUp,
  };
}
