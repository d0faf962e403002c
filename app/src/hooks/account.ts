import type {SentOf} from '@boxing-club/contract/endpoints';
import type {User} from '@boxing-club/contract/subjects/users';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callClub} from '../services/api';
import {readKey} from '../store/readCache';
import {endSignIn, startSignIn} from '../store/signIn';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useSendSignInCode = (): Write<'POST /auth/code'> =>
  useWrite('POST /auth/code');

type Proof = SentOf<'POST /auth/verify', 'body'>;

export const useVerifySignIn = (): UseMutationResult<void, Error, Proof> =>
  useMutation({
    mutationFn: async (body: Proof) => {
      const {token, user} = await callClub('POST /auth/verify', {body});
      await startSignIn(token, user);
    },
  });

export const useAccount = (): Read<'GET /me'> => useRead('GET /me', {});

/** For screens under `AccountNavigator`, which shows none without a user. */
export const useMe = (): User =>
  useRead('GET /me', {}, {refetchOnMount: false}).data as User;

export const useEditMe = (): Write<'PATCH /me'> =>
  useWrite('PATCH /me', () => readKey('GET /me'));

export const useDeleteMe = (): UseMutationResult<void, Error, void> =>
  useMutation({
    mutationFn: async () => {
      await callClub('DELETE /me', {});
      await endSignIn();
    },
  });

/** Works offline too: the device forgets the account whatever the server says. */
export function signOut(): Promise<void> {
  callClub('POST /auth/sign-out', {}).catch(() => {});
  return endSignIn();
}

export const isStaff = (user: User): boolean =>
  user.roles.some(role => role !== 'member');
