import {create} from 'zustand';

/** Offline: the device has no network, or the last call went unanswered. */
export const useConnection = create<{offline: boolean}>(() => ({
  offline: false,
}));

export const useOffline = (): boolean => useConnection(state => state.offline);

export const setOffline = (offline: boolean): void =>
  useConnection.setState({offline});
