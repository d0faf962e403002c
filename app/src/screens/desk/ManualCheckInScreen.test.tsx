import {HOUR} from '@boxing-club/contract/club-time';
import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {expectTexts, inTurn, skipTime} from '../../../testing/atTheDoor';
import {admission} from '../../../testing/records/passes';
import {user} from '../../../testing/records/users';
import {SILENCE, server} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  launchSignedIn,
  tap,
  type,
} from '../../../testing/wholeApp';
import {NO_HEADER, Stack} from '../../navigation/navigators';
import {useSignIn} from '../../store/signIn';
import {ManualCheckInScreen} from './ManualCheckInScreen';

const CONFIRM = 'Имя совпадает, отметить';
const EARLIER = 'Внести более раннее время';
const person = {userId: 'dana', memberName: 'Дана Тестова'};
const sent = () => server.sent('POST /checkins/manual').map(call => call.body);

async function openWith(params = {}, answer = admission()) {
  server.answers['GET /me'] = user({staffBranchIds: ['medeu']});
  server.answers['POST /checkins/manual'] = answer;
  await launchSignedIn();
  await screen.unmountAsync();
  render(
    <QueryClientProvider client={useSignIn.getState().queries}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={NO_HEADER}>
          <Stack.Screen
            name="ManualCheckIn"
            component={ManualCheckInScreen}
            initialParams={{branchId: 'medeu', person, ...params}}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await advanceClock();
}

test('a double tap makes one attempt, which is resent by itself', async () => {
  await openWith({}, inTurn(SILENCE, admission()));
  const confirm = button(CONFIRM);
  await act(async () => [1, 2].forEach(() => fireEvent.press(confirm)));
  await advanceClock(1500);
  expectTexts('Проходите!');
  const attempt = {
    userId: 'dana',
    branchId: 'medeu',
    attemptId: sent()[0].attemptId,
  };
  expect(sent()).toEqual([attempt, attempt]);
});

test('an old attempt is only looked up, and checking in again is a new one', async () => {
  await openWith({}, SILENCE);
  await tap(CONFIRM);
  await advanceClock(10_000);
  await skipTime(3 * HOUR);
  await tap('Повторить');
  expectTexts('Отметка не прошла');
  expect(sent()).toHaveLength(5);
  expect(server.sent('GET /attempts/:id')[0].query).toEqual({userId: 'dana'});
  await tap('Отметить заново');
  await tap(CONFIRM);
  expect(sent()[5].attemptId).not.toBe(sent()[0].attemptId);
});

test('after a payment it sends at once', async () => {
  await openWith({confirmed: true});
  expectTexts('Проходите!');
  expect(sent()).toHaveLength(1);
});

test("from a coach's list it names the training, and offers no other time", async () => {
  const training = {kind: 'group', id: 'g', date: '2030-03-04'};
  await openWith({training});
  expect(screen.queryByText(EARLIER)).toBeNull();
  await tap(CONFIRM);
  expect(sent()[0].training).toEqual(training);
});

test('the admin enters a time of yesterday as it is typed; a bad or future one stays by its field', async () => {
  await openWith();
  await tap(EARLIER);
  for (const typed of ['', '25', '21.30']) {
    await type('Время прихода', typed);
    await tap(CONFIRM);
    expect(screen.getByLabelText('Время прихода').props['aria-invalid']).toBe(
      true,
    );
  }
  expect(sent()).toEqual([]);
  await tap('Вчера', 'radio');
  await tap(CONFIRM);
  expect(sent()[0].at).toBe('2030-03-03T16:30:00.000Z');
});
