import {useRead, useWrite, type Read, type Write} from './calls';

export const useCoaches = (): Read<'GET /coaches'> =>
  useRead('GET /coaches', {});

export const useCoach = (id: string): Read<'GET /coaches/:id'> =>
  useRead('GET /coaches/:id', {id});

export const useFreeSlots = (
  id: string,
  branchId: string,
): Read<'GET /coaches/:id/free-slots'> =>
  useRead('GET /coaches/:id/free-slots', {id, query: {branchId}});

export const useCoachWithPhone = (
  id: string,
): Read<'GET /coaches/:id/record'> => useRead('GET /coaches/:id/record', {id});

export const useAddCoach = (): Write<'POST /coaches'> =>
  useWrite('POST /coaches');

export const useEditCoach = (): Write<'PATCH /coaches/:id'> =>
  useWrite('PATCH /coaches/:id');

export const useSetCoachPhoto = (): Write<'POST /coaches/:id/photo'> =>
  useWrite('POST /coaches/:id/photo');
