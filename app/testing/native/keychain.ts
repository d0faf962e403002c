export {ACCESSIBLE} from 'react-native-keychain/src/enums';

type Options = {service?: string};

export const keychain = {
  /** By service. It outlives `AsyncStorage.clear()`, as it does an uninstall. */
  entries: new Map<string | undefined, {username: string; password: string}>(),
  /** Reads fail, as when Android's keystore has lost its key. */
  broken: false,
  reset() {
    keychain.entries.clear();
    keychain.broken = false;
  },
};

export async function setGenericPassword(
  username: string,
  password: string,
  {service}: Options = {},
) {
  keychain.entries.set(service, {username, password});
  return {service};
}

export async function getGenericPassword({service}: Options = {}) {
  if (keychain.broken) {
    throw new Error('Decryption failed');
  }
  return keychain.entries.get(service) ?? false;
}

export async function resetGenericPassword({service}: Options = {}) {
  keychain.entries.delete(service);
  return true;
}
