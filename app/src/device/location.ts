import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {check, PERMISSIONS, request} from 'react-native-permissions';
import type {Coordinates} from './placeTypes';
import {roughFix} from './roughFix';

export type {Coordinates};

const LOCATION =
  Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
    : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

async function locate(permit: typeof check): Promise<Coordinates | null> {
  try {
    if ((await permit(LOCATION)) !== 'granted') {
      return null;
    }
    // By default the library prompts by itself, and for the precise location.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    return await roughFix(Geolocation);
  } catch {
    return null;
  }
}

/** Never prompts and never rejects. */
export const locateIfAllowed = (): Promise<Coordinates | null> => locate(check);

/** Never rejects. */
export const askAndLocate = (): Promise<Coordinates | null> => locate(request);
