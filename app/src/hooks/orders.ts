import {WAITING_STATUSES} from '@boxing-club/contract/club-rules';
import {SECOND} from '@boxing-club/contract/club-time';
import type {Order} from '@boxing-club/contract/subjects/orders';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

const POLL_INTERVAL = 3 * SECOND;

const isWaiting = (order: Order | undefined): boolean =>
  order !== undefined && WAITING_STATUSES.includes(order.status);

export const useWaitingOrders = (): Read<'GET /me/orders'> =>
  useRead('GET /me/orders', {});

/**
 * Follows an order until the server settles it, which for a mobile payment is
 * 30 minutes at most. Then the pass and all else are read again.
 */
export function useFollowedOrder(
  id: string,
  known?: Order,
): Read<'GET /orders/:id'> {
  const queries = useQueryClient();
  const read = useRead(
    'GET /orders/:id',
    {id},
    {
      initialData: known,
      initialDataUpdatedAt: 0,
      refetchInterval: ({state}) => isWaiting(state.data) && POLL_INTERVAL,
    },
  );
  const outcome = isWaiting(read.data) ? undefined : read.data?.status;
  useEffect(() => {
    if (outcome) {
      void queries.invalidateQueries();
    }
  }, [outcome, queries]);
  return read;
}

export const usePlaceOrder = (): Write<'POST /orders'> =>
  useWrite('POST /orders', ({id}) => readKey('GET /orders/:id', {id}));
