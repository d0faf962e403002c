import {Platform} from 'react-native';
import Config from 'react-native-config';

const onAndroid = Platform.OS === 'android';

// Only a debug build gets here without an address: Gradle and Xcode refuse a
// release. Android's emulator knows the developer's computer as 10.0.2.2.
const LOCAL_SERVER = `http://${onAndroid ? '10.0.2.2' : 'localhost'}:3000`;

export const SERVER_URL: string = (Config.SERVER_URL || LOCAL_SERVER).replace(
  /\/+$/,
  '',
);

/** Google's phone SDKs take their key at build time; the web's is no use. */
export const mapsKeyFor = (_webMapsKey: string | null): string | null =>
  (onAndroid ? Config.MAPS_KEY_ANDROID : Config.MAPS_KEY_IOS) || null;
