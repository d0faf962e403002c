import {WAITING_STATUSES} from '@boxing-club/contract/club-rules';
import type {Order} from '@boxing-club/contract/subjects/orders';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

export const isWaiting = (order: Order): boolean =>
  WAITING_STATUSES.includes(order.status);

/** By this order, or by another for the same purchase. */
export const isPaidFor = (order: Order): boolean =>
  order.status === 'paid' || Boolean(order.supersededBy);

export const orderKey = ({id}: Order): ReturnType<typeof readKey> =>
  readKey('GET /orders/:id', {id});

export const useWaitingOrders = (): Read<'GET /me/orders'> =>
  useRead('GET /me/orders', {});

/**
 * Follows an order whatever its status, since a payment may be confirmed late.
 * At each outcome the pass and all else are read again.
 */
export function useFollowedOrder(
  id: string,
  known?: Order,
): Read<'GET /orders/:id'> {
  const queries = useQueryClient();
  const read = useRead(
    'GET /orders/:id',
    {id},
    {initialData: known, initialDataUpdatedAt: 0},
  );
  const outcome = read.data && !isWaiting(read.data) && read.data.status;
  useEffect(() => {
    if (outcome) {
      void queries.invalidateQueries();
    }
  }, [outcome, queries]);
  return read;
}

export const usePlaceOrder = (): Write<'POST /orders'> =>
  useWrite('POST /orders', orderKey);

export const useCancelOrder = (): Write<'POST /orders/:id/cancel'> =>
  useWrite('POST /orders/:id/cancel', orderKey);
