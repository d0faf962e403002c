import {useRead, useWrite, type Read, type Write} from './calls';

export const useStatement = (id: string): Read<'GET /passes/:id/statement'> =>
  useRead('GET /passes/:id/statement', {id});

export const useCorrectPass = (): Write<'PATCH /passes/:id'> =>
  useWrite('PATCH /passes/:id');

export const useCancelPass = (): Write<'POST /passes/:id/cancel'> =>
  useWrite('POST /passes/:id/cancel');
