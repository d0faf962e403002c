import {Vibration} from 'react-native';

/** Two buzzes, unlike the scanner's one. */
const PATTERN = [0, 200, 100, 200];

/** Calls someone who is not looking at the screen. */
export const chime = (): void => Vibration.vibrate(PATTERN);
