import {Linking, Platform} from 'react-native';
import {openRoute} from './routeTo';

test.each([
  ['android', 'geo:0,0?q=43.2,76.9(%D0%90%20%282%29%20%26%20%23)'],
  ['ios', 'https://maps.apple.com/?daddr=43.2,76.9'],
])('on %s the name cannot break the address', async (os, address) => {
  jest.replaceProperty(Platform, 'OS', os);
  await openRoute({name: 'А (2) & #', lat: 43.2, lng: 76.9});
  expect(Linking.openURL).toHaveBeenLastCalledWith(address);
});
