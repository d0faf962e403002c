import type {User} from '@boxing-club/contract/subjects/users';
import type {QueryClient} from '@tanstack/react-query';
import {create} from 'zustand';
import {pushChannel} from '../device/pushChannel';
import {readToken, saveToken, wipeToken} from '../device/tokenVault';
import {
  createQueries,
  forgetStoredAccount,
  keepReads,
  readKey,
} from './readCache';

interface SignIn {
  token: string | null;
  /**
   * Each sign-in has a cache of its own, so a reply that arrives after
   * sign-out lands where nobody reads it.
   */
  queries: QueryClient;
  /** The server ended the last sign-in, and the sign-in screen says so. */
  expired: boolean;
}

export const useSignIn = create<SignIn>(() => ({
  token: null,
  queries: createQueries(),
  expired: false,
}));

let stopKeeping = (): void => {};

async function enter(token: string, queries: QueryClient): Promise<void> {
  stopKeeping = await keepReads(queries);
  useSignIn.setState({token, queries, expired: false});
}

async function forgetAccount(): Promise<void> {
  await Promise.all([pushChannel.clear(), forgetStoredAccount()]);
}

export async function resumeSignIn(): Promise<void> {
  const token = await readToken();
  if (token) {
    await enter(token, createQueries());
  }
}

export async function startSignIn(token: string, user: User): Promise<void> {
  // An earlier sign-out may have been cut short.
  await forgetAccount();
  await saveToken(token);
  const queries = createQueries();
  queries.setQueryData(readKey('GET /me'), user);
  await enter(token, queries);
}

export async function endSignIn(expired: boolean = false): Promise<void> {
  stopKeeping();
  useSignIn.getState().queries.clear();
  useSignIn.setState({token: null, queries: createQueries(), expired});
  await Promise.all([wipeToken(), forgetAccount()]);
}
