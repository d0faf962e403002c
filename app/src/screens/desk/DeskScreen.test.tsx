import {screen} from '@testing-library/react-native';
import {MEDEU, TURKSIB} from '../../../testing/records/branches';
import {admission, pass} from '../../../testing/records/passes';
import {user} from '../../../testing/records/users';
import {refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  everythingStored,
  launchSignedIn,
  tap,
  type,
} from '../../../testing/wholeApp';

const PERSON = {
  userId: 'aliya',
  memberName: 'Әлия Сынақ',
  phone: '+77010000001',
};

beforeEach(() => {
  Object.assign(server.answers, {
    'GET /me': user({
      id: 'desk',
      firstName: 'Дана',
      lastName: 'Үлгі',
      phone: '+77010000009',
      roles: ['member', 'branch_admin'],
      staffBranchIds: ['medeu'],
    }),
    'GET /branches/:id/door': {visits: [], refusals: [], open: []},
    'GET /branches/:id/members': [{...PERSON, passes: [pass()], orders: []}],
    'GET /branches/:id/members/:userId': {
      ...PERSON,
      passes: [pass()],
      orders: [],
      bookings: [],
      checkIns: [],
    },
    'GET /branches/:id/catalog': {products: [], groups: []},
    'GET /codes/:id': {
      payload: 'chk1|medeu|gym-secret',
      image: 'data:image/png;base64,',
      posterUrl: '/poster',
    },
  });
});

async function checkInByHand() {
  await launchSignedIn();
  await tap('Найти участника');
  await type('Имя или часть номера', '00-01');
  await tap(/Әлия Сынақ/);
  await tap('Отметить вход');
  expect(server.sent('POST /checkins/manual')).toEqual([]);
  await tap('Имя совпадает, отметить');
}

test('a refusal is worded about the member, not to them', async () => {
  server.answers['POST /checkins/manual'] = refuse('wrong_branch', {
    branch: MEDEU,
    passBranch: TURKSIB,
  });
  await checkInByHand();
  expect(screen.getByText('Абонемент — для зала «Турксиб»')).toBeOnTheScreen();
});

test("neither members' data nor the door code is stored on the desk's phone", async () => {
  server.answers['GET /branches/:id/door'] = {
    visits: [{...admission().checkIn, ...PERSON, flagged: false}],
    refusals: [],
    open: [],
  };
  await launchSignedIn();
  expect(screen.getByText('19:00 · Әлия Сынақ')).toBeOnTheScreen();
  await tap('Зал', 'tab');
  await tap('QR-код для входа');
  expect(server.sent('GET /codes/:id')).toHaveLength(1);
  await advanceClock(2000);
  expect(await everythingStored()).toContain('Дана');
  expect(await everythingStored()).not.toMatch(/gym-secret|Сынақ/);
});
