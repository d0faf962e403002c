import {screen} from '@testing-library/react-native';
import {button, launchSignedIn, tap} from '../../testing/wholeApp';
import * as passCard from '../screens/home/PassCard';

test('a screen that throws gives a page with a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(passCard, 'PassCard').mockImplementation(() => {
    throw new Error('a fault in a screen');
  });
  await launchSignedIn();
  expect(screen.getByText('Что-то пошло не так')).toBeOnTheScreen();

  broken.mockRestore();
  logged.mockRestore();
  await tap('На главную');
  expect(button('Отметиться')).toBeEnabled();
});
