import {SECOND} from '@boxing-club/contract/club-time';
import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {onNetworkChange} from '../device/network';
import {isLineBusy, setOffline, useConnection} from '../store/connection';
import {useSignIn} from '../store/signIn';
import {probeServer} from './api';

const PROBE_INTERVAL = 3 * SECOND;

/**
 * Brings the app back from Offline by itself, and has it read afresh when it
 * does, or when it returns to the foreground. Returns the way to stop.
 */
export function watchConnection(): () => void {
  const probe = (): void => {
    if (
      useConnection.getState().offline &&
      focusManager.isFocused() &&
      !isLineBusy()
    ) {
      probeServer();
    }
  };
  const timer = setInterval(probe, PROBE_INTERVAL);
  const stopNetwork = onNetworkChange(connected =>
    connected ? probe() : setOffline(true),
  );
  const stopRereading = useConnection.subscribe((now, before) => {
    if (before.offline && !now.offline && !isLineBusy()) {
      void useSignIn
        .getState()
        .queries.invalidateQueries({}, {cancelRefetch: false});
    }
  });
  const foreground = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    probe();
  });
  return () => {
    clearInterval(timer);
    stopNetwork();
    stopRereading();
    foreground.remove();
  };
}
