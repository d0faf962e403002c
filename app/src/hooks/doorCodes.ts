import {MINUTE} from '@boxing-club/contract/club-time';
import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

/** Read again each minute: the poster's link is short-lived. */
export const useDoorCode = (id: string): Read<'GET /codes/:id'> =>
  useRead('GET /codes/:id', {id}, {gcTime: 0, refetchInterval: MINUTE});

export const useRotateCode = (id: string): Write<'POST /codes/:id/rotate'> =>
  useWrite('POST /codes/:id/rotate', () => readKey('GET /codes/:id', {id}));
