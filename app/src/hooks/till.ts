import type {UserContact} from '@boxing-club/contract/subjects/users';
import {useRead, useWrite, type Read, type Write} from './calls';
import {orderKey} from './orders';

export const useCashOrders = (
  id: string,
  deskCode?: string,
): Read<'GET /branches/:id/orders'> =>
  useRead('GET /branches/:id/orders', {id, query: {deskCode}});

export const useRefundsDue = (id: string): Read<'GET /branches/:id/refunds'> =>
  useRead('GET /branches/:id/refunds', {id});

export const useTakings = (
  id: string,
  date: string,
): Read<'GET /branches/:id/takings'> =>
  useRead('GET /branches/:id/takings', {id, query: {date}});

/** Who has this whole number, at whichever branch. */
export const useOwnerOfNumber = (
  id: string,
  phone: string | undefined,
): UserContact | undefined =>
  useRead(
    'GET /branches/:id/members',
    {id, query: {phone}},
    {enabled: phone !== undefined},
  ).data?.[0];

export const useConfirmCash = (): Write<'POST /orders/:id/confirm'> =>
  useWrite('POST /orders/:id/confirm', orderKey);

export const useMarkRefunded = (): Write<'POST /orders/:id/refunded'> =>
  useWrite('POST /orders/:id/refunded');

export const useSell = (): Write<'POST /branches/:id/passes'> =>
  useWrite('POST /branches/:id/passes');
