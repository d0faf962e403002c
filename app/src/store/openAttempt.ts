// The scan whose outcome the member has not seen, kept for Home to look up.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {OpenAttempt} from '../services/door';

const STORAGE_KEY = 'account:open-attempt';

// A device that cannot store must still get its member through the door.
const goOn = (): null => null;

export const rememberAttempt = (attempt: OpenAttempt): void =>
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(attempt)).catch(goOn);

export const forgetAttempt = (): void =>
  void AsyncStorage.removeItem(STORAGE_KEY).catch(goOn);

export const rememberedAttempt = (): Promise<OpenAttempt | null> =>
  AsyncStorage.getItem(STORAGE_KEY)
    .then(stored => JSON.parse(stored ?? 'null'))
    .catch(goOn);
