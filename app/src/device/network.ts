import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would keep asking one of Google's hosts whether the internet
// is there. Only the club's server matters, and calls to it show that.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports whether the device has any network. Returns the way to stop. */
export const onNetworkChange = (
  listener: (connected: boolean) => void,
): (() => void) =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
