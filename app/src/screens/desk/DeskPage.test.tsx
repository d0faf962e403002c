import {screen} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import {MEDEU, TURKSIB} from '../../../testing/records/branches';
import {NOW} from '../../../testing/records/now';
import {user} from '../../../testing/records/users';
import {server} from '../../../testing/standIn';
import {
  advanceClock,
  everythingStored,
  launchSignedIn,
  relaunch,
  tap,
} from '../../../testing/wholeApp';
import {endSignIn} from '../../store/signIn';

const refused = (id, memberName) => ({
  ...{id, userId: id, memberName, phone: '+77010000001'},
  at: new Date(NOW).toISOString(),
  reason: 'no_valid_pass',
  detail: 'none',
  passes: [],
  orders: [],
});
const doorHas = (...open) =>
  (server.answers['GET /branches/:id/door'] = {
    visits: [],
    refusals: open,
    open,
  });

beforeEach(() => {
  doorHas();
  Object.assign(server.answers, {
    'GET /me': user({
      roles: ['member', 'branch_admin'],
      staffBranchIds: [MEDEU.id, TURKSIB.id],
    }),
    'GET /branches/:id/orders': [],
    'GET /branches/:id/refunds': [],
  });
});

test('a new refusal calls the admin once, also away from the door tab', async () => {
  const earlier = refused('earlier', 'Ерте Келген');
  doorHas(earlier);
  await launchSignedIn();
  await tap('Касса', 'tab');
  await advanceClock(4000);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  doorHas(refused('new', 'Жаңа Келген'), earlier);
  await advanceClock(3000);
  expect(screen.getByText(/^Жаңа Келген · /)).toBeOnTheScreen();
  doorHas({...refused('new', 'Жаңа Келген'), detail: 'awaiting_payment'});
  await advanceClock(10_000);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('the desk and the till say that their gym is switched off, and offer no sale there', async () => {
  server.answers['GET /branches'] = [{...MEDEU, active: false}, TURKSIB];
  doorHas(refused('one', 'Бір Адам'));
  await launchSignedIn();
  expect(screen.getByText(/Этот зал отключён/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Продать'})).toBeNull();
  await tap('Касса', 'tab');
  expect(screen.getByText(/Этот зал отключён/)).toBeOnTheScreen();
  await tap('Турксиб', 'radio');
  expect(screen.queryByText(/Этот зал отключён/)).toBeNull();
});

test("a two-gym admin's choice outlives the app, but not the sign-in", async () => {
  await launchSignedIn();
  await tap('Турксиб', 'radio');
  await relaunch();
  expect(screen.getByText('Вход · Турксиб')).toBeOnTheScreen();
  await screen.unmountAsync();
  await endSignIn();
  expect(await everythingStored()).not.toContain(TURKSIB.id);
  await launchSignedIn();
  expect(screen.getByText('Вход · Медеу')).toBeOnTheScreen();
});
