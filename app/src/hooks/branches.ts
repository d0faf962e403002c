import {useRead, useWrite, type Read, type Write} from './calls';

export const useBranches = (): Read<'GET /branches'> =>
  useRead('GET /branches', {});

export const useBranch = (id: string): Read<'GET /branches/:id'> =>
  useRead('GET /branches/:id', {id});

export const useLivePassCount = (
  id: string,
): Read<'GET /branches/:id/live-passes'> =>
  useRead('GET /branches/:id/live-passes', {id}, {gcTime: 0});

export const useAddBranch = (): Write<'POST /branches'> =>
  useWrite('POST /branches');

export const useEditBranch = (): Write<'PATCH /branches/:id'> =>
  useWrite('PATCH /branches/:id');

export const useAddBranchPhoto = (): Write<'POST /branches/:id/photos'> =>
  useWrite('POST /branches/:id/photos');

export const useRemoveBranchPhoto =
  (): Write<'DELETE /branches/:id/photos/:photoId'> =>
    useWrite('DELETE /branches/:id/photos/:photoId');

export function useBranchNames(): (branchId: string) => string {
  const branches = useBranches().data;
  return branchId => branches?.find(({id}) => id === branchId)?.name ?? '';
}
