import {screen} from '@testing-library/react-native';
import {phone} from '../../../testing/native/phone';
import {button, launchSignedIn, tap} from '../../../testing/wholeApp';

const names = () =>
  screen
    .getAllByText(/^(Медеу|Алатау|Турксиб|Бостандык)$/)
    .map(text => text.props.children);

async function openPicker() {
  await launchSignedIn();
  await tap('Сменить зал');
}

test('goes by name until location is granted, then by distance', async () => {
  await openPicker();
  expect(names()).toEqual(['Алатау', 'Медеу', 'Турксиб']);
  expect(phone.permissions.prompts).toEqual([]);
  await tap('Показать расстояние');
  expect(names()).toEqual(['Медеу', 'Турксиб', 'Алатау']);
  expect(button(/Турксиб/)).toHaveTextContent(/2,3 км/);
});

test('stays by name, and says why, when location is refused', async () => {
  phone.permissions.willAnswer('location', 'denied');
  await openPicker();
  await tap('Показать расстояние');
  expect(names()).toEqual(['Алатау', 'Медеу', 'Турксиб']);
  expect(screen.getByText(/залы идут по алфавиту/)).toBeOnTheScreen();
});

test.each([
  ['', 0],
  ['a-key', 1],
])(
  'with the Maps key "%s" the native map is mounted %i times',
  async (key, count) => {
    phone.buildConfig.set({MAPS_KEY_IOS: key});
    await openPicker();
    await tap('Карта', 'radio');
    expect(screen.queryAllByTestId('google-map')).toHaveLength(count);
  },
);
