import {SECOND} from '@boxing-club/contract/club-time';
import type {MemberQuery} from '@boxing-club/contract/subjects/desk';
import {useRead, useWrite, type Read, type Write} from './calls';

const LIVE = {refetchInterval: 3 * SECOND};

export const useDoorLog = (id: string): Read<'GET /branches/:id/door'> =>
  useRead('GET /branches/:id/door', {id}, LIVE);

export const useFoundMembers = (
  id: string,
  query: MemberQuery,
): Read<'GET /branches/:id/members'> =>
  useRead('GET /branches/:id/members', {id, query});

export const useCashOrders = (
  id: string,
  deskCode?: string,
): Read<'GET /branches/:id/orders'> =>
  useRead('GET /branches/:id/orders', {id, query: {deskCode}}, LIVE);

export const useRefundsDue = (id: string): Read<'GET /branches/:id/refunds'> =>
  useRead('GET /branches/:id/refunds', {id});

export const useUndoCheckIn = (): Write<'POST /checkins/:id/undo'> =>
  useWrite('POST /checkins/:id/undo');

export const useConfirmCash = (): Write<'POST /orders/:id/confirm'> =>
  useWrite('POST /orders/:id/confirm');

export const useMarkRefunded = (): Write<'POST /orders/:id/refunded'> =>
  useWrite('POST /orders/:id/refunded');
