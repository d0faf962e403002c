// Runs the whole app, with its phone files, on a stand-in phone and server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../App';
import {saveToken} from '../src/device/tokenVault';
import {setOffline} from '../src/store/connection';
import {endSignIn, useSignIn} from '../src/store/signIn';
import './loadAhead';
import {phone, resetPhone} from './native/phone';
import {usualAnswers} from './records/answers';
import {NOW} from './records/now';
import {server} from './standIn';

/** Lets this much time pass, with all that it sets off. */
export async function advanceClock(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let turn = 0; turn < 6; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function launch() {
  render(<App />);
  await advanceClock();
}

export async function launchSignedIn() {
  await saveToken('token-aliya');
  await launch();
}

/** Kills the app and starts it again: only what was stored is left. */
export async function relaunch() {
  await advanceClock(2000);
  await screen.unmountAsync();
  useSignIn.setState({token: null});
  await launch();
}

export const button = name => screen.getByRole('button', {name});

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceClock();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock();
}

export async function moveApp(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([event]) => event === 'change',
  );
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
  await advanceClock();
}

export async function openScanner() {
  phone.permissions.set('camera', 'granted');
  await launchSignedIn();
  await tap('Отметиться');
}

export async function scan(text) {
  await act(async () => phone.camera.scan(text));
  await advanceClock();
}

export async function everythingStored() {
  return JSON.stringify(
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
  server.reset(usualAnswers());
  await endSignIn();
  await resetPhone();
  focusManager.setFocused(true);
  setOffline(false);
});

afterEach(() => {
  expect(server.breaches).toEqual([]);
});
