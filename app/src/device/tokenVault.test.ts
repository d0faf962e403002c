import AsyncStorage from '@react-native-async-storage/async-storage';
import {phone, resetPhone} from '../../testing/native/phone';
import {readToken, saveToken, wipeToken} from './tokenVault';

beforeEach(resetPhone);

test('a token is kept in the keychain alone, until it is wiped', async () => {
  await saveToken('token-1');
  expect(await readToken()).toBe('token-1');
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('token-1');

  await wipeToken();
  expect(await readToken()).toBeNull();
});

test('a token that outlived an uninstall is wiped', async () => {
  await saveToken('token-1');
  await AsyncStorage.clear();

  expect(await readToken()).toBeNull();
  expect(phone.keychain.entries.size).toBe(0);
});

test('a keystore that cannot be read means signed out', async () => {
  await saveToken('token-1');
  phone.keychain.broken = true;
  expect(await readToken()).toBeNull();
});
