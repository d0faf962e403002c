import {request} from './permissions';

type Fix = {lat: number; lng: number} | null;

const CENTRAL_ALMATY: Fix = {lat: 43.2389, lng: 76.9455};
let promptsByItself = true;

export const gps = {
  /** Null when location is switched off. */
  fix: CENTRAL_ALMATY as Fix,
  reset() {
    gps.fix = CENTRAL_ALMATY;
    promptsByItself = true;
  },
};

export default {
  setRNConfiguration(config: {skipPermissionRequests: boolean}) {
    promptsByItself = !config.skipPermissionRequests;
  },
  async getCurrentPosition(
    onFix: (fix: {coords: {latitude: number; longitude: number}}) => void,
    onError: (error: {code: number}) => void,
  ) {
    if (promptsByItself) {
      await request('android.permission.ACCESS_FINE_LOCATION');
    }
    if (gps.fix) {
      onFix({coords: {latitude: gps.fix.lat, longitude: gps.fix.lng}});
    } else {
      onError({code: 2});
    }
  },
};
