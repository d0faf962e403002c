import {MINUTE} from '@boxing-club/contract/club-time';
import type {Coordinates} from './placeTypes';

/** Gyms are kilometres apart: a quick, coarse or stale fix orders them well. */
const OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 10 * MINUTE,
  timeout: 5000,
};

/** The browser's geolocation and the phones' library share this shape. */
interface Locator {
  getCurrentPosition(
    onFix: (fix: {coords: {latitude: number; longitude: number}}) => void,
    onError: () => void,
    options: typeof OPTIONS,
  ): void;
}

export const roughFix = (locator: Locator): Promise<Coordinates | null> =>
  new Promise(resolve =>
    locator.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      OPTIONS,
    ),
  );
