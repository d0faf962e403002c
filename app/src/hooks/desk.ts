import type {MemberQuery} from '@boxing-club/contract/subjects/desk';
import {useArea} from '../store/area';
import {useMe} from './account';
import {useBranches} from './branches';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useDoorLog = (id: string): Read<'GET /branches/:id/door'> =>
  useRead('GET /branches/:id/door', {id});

export const useFoundMembers = (
  id: string,
  query: MemberQuery,
): Read<'GET /branches/:id/members'> =>
  useRead('GET /branches/:id/members', {id, query});

export const useMemberCard = (
  id: string,
  userId: string,
): Read<'GET /branches/:id/members/:userId'> =>
  useRead('GET /branches/:id/members/:userId', {id, userId});

export const useDismissRefusal =
  (): Write<'POST /branches/:id/refusals/:refusalId/dismiss'> =>
    useWrite('POST /branches/:id/refusals/:refusalId/dismiss');

/** The branch that a branch admin is working at. */
export function useDeskBranchId(): string | undefined {
  const {staffBranchIds} = useMe();
  const chosen = useArea(choices => choices.deskBranchId);
  return staffBranchIds.find(id => id === chosen) ?? staffBranchIds[0];
}

export const useIsSwitchedOff = (branchId: string | undefined): boolean =>
  useBranches().data?.find(({id}) => id === branchId)?.active === false;

export const useMoveNumber = (): Write<'PUT /members/:id/phone'> =>
  useWrite('PUT /members/:id/phone');

export const useUndoCheckIn = (): Write<'POST /checkins/:id/undo'> =>
  useWrite('POST /checkins/:id/undo');
