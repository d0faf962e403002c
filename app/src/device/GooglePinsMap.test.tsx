import {fireEvent, render, screen} from '@testing-library/react-native';
import {GooglePinsMap} from './GooglePinsMap';

const PINS = [
  {id: 'a', name: 'Абай', lat: 43.24, lng: 76.9},
  {id: 'b', name: 'Орбита', lat: 43.19, lng: 76.99},
];

test.each([1, 2])('the view holds %i pins clear of its edges', count => {
  const pins = PINS.slice(0, count);
  render(<GooglePinsMap apiKey="key" pins={pins} />);
  const view = screen.getByTestId('google-map').props.initialRegion;
  for (const {lat, lng} of pins) {
    expect(Math.abs(lat - view.latitude)).toBeLessThan(
      view.latitudeDelta * 0.45,
    );
    expect(Math.abs(lng - view.longitude)).toBeLessThan(
      view.longitudeDelta * 0.45,
    );
  }
});

test('a tap names its pin', () => {
  const onPinPress = jest.fn();
  render(<GooglePinsMap apiKey="key" pins={PINS} onPinPress={onPinPress} />);
  fireEvent.press(screen.getByLabelText('Орбита'));
  expect(onPinPress.mock.calls).toEqual([['b']]);
});

test('no pins mount no map', () => {
  render(<GooglePinsMap apiKey="key" pins={[]} />);
  expect(screen.toJSON()).toBeNull();
});
