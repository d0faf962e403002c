import {useRead, useWrite, type Read, type Write} from './calls';

export const useClubInfo = (): Read<'GET /club'> => useRead('GET /club', {});

export const useStaffList = (): Read<'GET /staff'> => useRead('GET /staff', {});

export const useSaveStaff = (): Write<'PUT /staff'> => useWrite('PUT /staff');
