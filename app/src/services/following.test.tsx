import {DAY, HOUR, MINUTE} from '@boxing-club/contract/club-time';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {usualAnswers} from '../../testing/records/answers';
import {NOW} from '../../testing/records/now';
import {admission, pass} from '../../testing/records/passes';
import {SILENCE, refuse, server} from '../../testing/standIn';
import {
  advanceClock,
  everythingStored,
  launchSignedIn,
  moveApp,
  tap,
} from '../../testing/wholeApp';
import {aheadOfReads} from './reads';

function setBalance(sessionsLeft) {
  const held = pass({sessionsLeft});
  server.answers['GET /me/pass'] = {pass: held, passes: [held], bookings: []};
}

/** Past the first pulse, after which everything is read once more. */
async function settleOnHome() {
  await launchSignedIn();
  await advanceClock(7000);
  server.calls = [];
}

const endpointsCalled = () => server.calls.map(({endpoint}) => endpoint);

test('a change shows on Home within 10 seconds, and the stored History has it too', async () => {
  await settleOnHome();
  setBalance(7);
  server.answers['GET /me/checkins'] = {
    items: [{...admission().checkIn, id: 'at-the-desk'}],
    next: null,
  };
  await advanceClock(9000);
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(await everythingStored()).toContain('at-the-desk');
});

test('a change between the first reads and the first pulse is not missed', async () => {
  await launchSignedIn();
  setBalance(7);
  await advanceClock(9000);
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('a read that failed just when it had changed is asked again', async () => {
  await settleOnHome();
  server.answers['GET /me/pulse'] = {own: 'moved', seats: ''};
  server.answers['GET /me/pass'] = refuse('rate_limited');
  await advanceClock(6000);
  setBalance(7);
  await advanceClock(3000);
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('an idle Home asks only for its pulse, and a seat taken by someone else costs one read', async () => {
  server.answers['GET /me/pulse'] = {own: 'still', seats: 'ten'};
  await settleOnHome();
  await advanceClock(MINUTE);
  expect(endpointsCalled()).toEqual(Array(10).fill('GET /me/pulse'));

  server.calls = [];
  server.answers['GET /me/pulse'] = {own: 'still', seats: 'nine'};
  await advanceClock(6000);
  expect(endpointsCalled()).toEqual(['GET /me/pulse', 'GET /branches/:id']);
});

test('in the background the app asks nothing, and it catches up on return', async () => {
  await settleOnHome();
  await moveApp('background');
  setBalance(7);
  await advanceClock(HOUR);
  expect(server.calls).toEqual([]);
  await moveApp('active');
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('a check-in cancels a stalled pulse, and nothing is asked until it ends', async () => {
  await settleOnHome();
  server.answers['GET /me/pulse'] = SILENCE;
  await advanceClock(6000);
  let finish;
  await act(async () => {
    void aheadOfReads(() => new Promise(resolve => (finish = resolve)));
  });
  setBalance(7);
  await advanceClock(9000);
  expect(server.calls.map(({signal}) => signal.aborted)).toEqual([true]);

  await act(async () => finish());
  await advanceClock();
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('a screen that no mark stands for is read on every beat, and drops what is refused', async () => {
  server.answers['GET /me/pulse'] = {own: 'still', seats: ''};
  await settleOnHome();
  await tap('Купить');
  server.answers['GET /branches/:id/products'] = refuse('not_found');
  await advanceClock(3000);
  expect(screen.getByText('Этого больше нет.')).toBeOnTheScreen();

  await tap('Назад');
  server.calls = [];
  await advanceClock(6000);
  expect(endpointsCalled()).toEqual(['GET /me/pulse']);
});

describe('the clock', () => {
  const lastEvening = NOW + 26 * DAY + 4 * HOUR + 59 * MINUTE;
  const trainingAt = startsAt => ({
    training: {
      kind: 'group',
      id: 'group',
      branchId: 'medeu',
      branchName: 'Медеу',
      coachName: 'Ерлан',
      startsAt: new Date(startsAt).toISOString(),
      durationMin: 60,
      audience: 'adults',
      status: null,
    },
  });

  test('midnight ends a pass and turns tomorrow into today, even with no signal', async () => {
    jest.setSystemTime(lastEvening);
    server.answers['GET /me/next-training'] = trainingAt(
      lastEvening + 10 * HOUR,
    );
    await settleOnHome();
    expect(screen.getByText(/завтра, 09:59/i)).toBeOnTheScreen();
    expect(screen.getByText('8')).toBeOnTheScreen();
    server.reachable = false;
    await advanceClock(MINUTE);
    expect(screen.getByText(/сегодня, 09:59/i)).toBeOnTheScreen();
    expect(screen.queryByText('8')).toBeNull();
  });

  test('a training that has ended leaves Home, though no mark moves', async () => {
    server.answers['GET /me/pulse'] = {own: 'still', seats: ''};
    server.answers['GET /me/next-training'] = trainingAt(NOW - 59 * MINUTE);
    await settleOnHome();
    expect(screen.getByText(/сегодня, 18:01/i)).toBeOnTheScreen();
    server.answers['GET /me/next-training'] =
      usualAnswers()['GET /me/next-training'];
    await advanceClock(MINUTE);
    expect(screen.queryByText(/сегодня, 18:01/i)).toBeNull();
  });
});

test('pulling down reads again at once, and spins until the last reply', async () => {
  await settleOnHome();
  const control = () => screen.UNSAFE_getAllByType(RefreshControl)[0];
  let answer;
  setBalance(7);
  server.answers['GET /me/orders'] = () =>
    new Promise(resolve => (answer = resolve));
  fireEvent(control(), 'refresh');
  await advanceClock();
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(control().props.refreshing).toBe(true);
  answer([]);
  await advanceClock();
  expect(control().props.refreshing).toBe(false);

  server.reachable = false;
  fireEvent(control(), 'refresh');
  await advanceClock();
  expect(control().props.refreshing).toBe(false);
  expect(screen.getByText(/Нет связи. Показаны сохранённые/)).toBeOnTheScreen();
});
