import {create} from 'zustand';

interface Connection {
  /** The device has no network, or the server answers no call at all. */
  offline: boolean;
  /** Check-ins on their way, which have the connection to themselves. */
  urgentCalls: number;
}

export const useConnection = create<Connection>(() => ({
  offline: false,
  urgentCalls: 0,
}));

export const useOffline = (): boolean => useConnection(state => state.offline);

export const setOffline = (offline: boolean): void =>
  useConnection.setState({offline});

export const isLineBusy = (): boolean =>
  useConnection.getState().urgentCalls > 0;
