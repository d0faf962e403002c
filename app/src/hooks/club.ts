import {useRead, useWrite, type Read, type Write} from './calls';

export const useClubInfo = (): Read<'GET /club'> => useRead('GET /club', {});

export const useStaffList = (): Read<'GET /staff'> => useRead('GET /staff', {});

export const useAddStaff = (): Write<'POST /staff'> => useWrite('POST /staff');

export const useEditStaff = (): Write<'PATCH /staff/:id'> =>
  useWrite('PATCH /staff/:id');
