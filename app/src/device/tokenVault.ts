import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ENTRY = {service: 'kz.boxingclub.app.session'};

// iOS keeps the keychain through an uninstall but not AsyncStorage, so a token
// without this marker belongs to an earlier install, and maybe to someone else.
const INSTALL_MARKER = 'device:installed';

export async function readToken(): Promise<string | null> {
  try {
    if (!(await AsyncStorage.getItem(INSTALL_MARKER))) {
      await wipeToken();
      return null;
    }
    const entry = await getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  } catch {
    // Some Android keystores lose their keys. Signing in again mends that.
    return null;
  }
}

export async function saveToken(token: string): Promise<void> {
  await setGenericPassword('session', token, {
    ...ENTRY,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
}

export async function wipeToken(): Promise<void> {
  await resetGenericPassword(ENTRY);
}
