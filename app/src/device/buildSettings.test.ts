function builtWith(os, settings) {
  jest.resetModules();
  require('react-native').Platform.OS = os;
  require('../../testing/native/phone').phone.buildConfig.set(settings);
  return require('./buildSettings');
}

test('the address loses its trailing slash', () => {
  const {SERVER_URL} = builtWith('ios', {SERVER_URL: 'https://club.example/'});
  expect(SERVER_URL).toBe('https://club.example');
});

test.each([
  ['android', 'http://10.0.2.2:3000'],
  ['ios', 'http://localhost:3000'],
])('with no address, %s calls the local server', (os, address) => {
  expect(builtWith(os, {SERVER_URL: ''}).SERVER_URL).toBe(address);
});

test('a phone uses only the Maps key that was built for its platform', () => {
  const keys = {MAPS_KEY_ANDROID: 'android-key', MAPS_KEY_IOS: ''};
  expect(builtWith('android', keys).mapsKeyFor('web-key')).toBe('android-key');
  expect(builtWith('ios', keys).mapsKeyFor('web-key')).toBeNull();
});
