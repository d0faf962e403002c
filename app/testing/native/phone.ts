// The controls of the phone that jest tests run on.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {buildConfig} from './config';
import {gps} from './geolocation';
import {photoLibrary} from './imagePicker';
import {keychain} from './keychain';
import {network} from './netInfo';
import {notifications} from './notifee';
import {permissions} from './permissions';
import {camera} from './visionCamera';

export const phone = {
  buildConfig,
  camera,
  gps,
  keychain,
  network,
  notifications,
  permissions,
  photoLibrary,
};

/** A new phone with a fresh install: nothing stored and nothing asked yet. */
export async function resetPhone(): Promise<void> {
  Object.values(phone).forEach(part => part.reset());
  await AsyncStorage.clear();
}
