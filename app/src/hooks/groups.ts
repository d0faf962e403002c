import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useGroup = (id: string): Read<'GET /groups/:id'> =>
  useRead('GET /groups/:id', {id});

export const useGroupMembers = (id: string): Read<'GET /groups/:id/members'> =>
  useRead('GET /groups/:id/members', {id});

export const useJoinGroup = (): Write<'POST /groups/:id/join'> =>
  useWrite('POST /groups/:id/join', ({id}) => readKey('GET /groups/:id', {id}));

export const useLeaveGroup = (): Write<'POST /groups/:id/leave'> =>
  useWrite('POST /groups/:id/leave', ({id}) =>
    readKey('GET /groups/:id', {id}),
  );

export const useAddGroup = (): Write<'POST /groups'> =>
  useWrite('POST /groups');

export const useEditGroup = (): Write<'PATCH /groups/:id'> =>
  useWrite('PATCH /groups/:id');

export const useRemoveFromGroup =
  (): Write<'DELETE /groups/:id/members/:userId'> =>
    useWrite('DELETE /groups/:id/members/:userId');
