// The package's own mock never changes, and tests need airplane mode.
import {useSyncExternalStore} from 'react';

const ONLINE = {type: 'cellular', isConnected: true, isInternetReachable: true};
const OFFLINE = {type: 'none', isConnected: false, isInternetReachable: false};

let state = ONLINE;
const listeners = new Set<(next: typeof state) => void>();

export const network = {
  /** Call it inside `act`. */
  setConnected(connected: boolean) {
    state = connected ? ONLINE : OFFLINE;
    listeners.forEach(listener => listener(state));
  },
  reset: () => network.setConnected(true),
};

/** Like the real one, it tells a new listener the present state. */
export function addEventListener(listener: (next: typeof state) => void) {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

export const configure = () => {};
export const fetch = async () => state;
export const refresh = fetch;
export const useNetInfo = () =>
  useSyncExternalStore(addEventListener, () => state);

export default {addEventListener, configure, fetch, refresh, useNetInfo};
