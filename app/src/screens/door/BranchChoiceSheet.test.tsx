import {act, fireEvent, screen} from '@testing-library/react-native';
import {heldBooking, CLUB_CODE, sheetSettles} from '../../../testing/atTheDoor';
import {phone} from '../../../testing/native/phone';
import {usualAnswers} from '../../../testing/records/answers';
import {MEDEU, TURKSIB} from '../../../testing/records/branches';
import {admission} from '../../../testing/records/passes';
import {refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  everythingStored,
  openScanner,
  scan,
  tap,
} from '../../../testing/wholeApp';

const ANY_BRANCH = /^(Медеу|Алатау|Турксиб|Бостандык)$/;
const rowNames = () =>
  screen.getAllByText(ANY_BRANCH).map(text => text.props.children);

async function openSheet() {
  await openScanner();
  await scan(CLUB_CODE);
  await sheetSettles();
}

test('lists the active branches by name, sends nothing and asks for no location', async () => {
  await openSheet();
  await advanceClock(10_000);
  expect(rowNames()).toEqual(['Алатау', 'Медеу', 'Турксиб']);
  expect(button(/Медеу/)).toHaveTextContent(/Открыт.*8 занятий.*Мой зал/);
  expect(button(/Алатау/)).toHaveTextContent('АлатауЗакрыт');
  expect(button(/Алатау/)).toBeEnabled();
  expect(server.sent('POST /checkins')).toEqual([]);
  expect(phone.permissions.prompts).toEqual([]);
  expect(await everythingStored()).not.toContain('club-secret');
});

test('orders by distance when location was granted earlier', async () => {
  phone.permissions.set('location', 'granted');
  await openSheet();
  expect(rowNames()).toEqual(['Медеу', 'Турксиб', 'Алатау']);
  expect(button(/Медеу/)).toHaveTextContent(/120 м/);
  expect(button(/Алатау/)).toHaveTextContent(/6,8 км/);
});

test('rows do not move when a newer list arrives', async () => {
  await openScanner();
  await advanceClock(5000);
  server.answers['GET /branches'] = [{...TURKSIB, name: 'Алатау'}, MEDEU];
  await scan(CLUB_CODE);
  expect(server.sent('GET /branches').length).toBeGreaterThan(1);
  expect(rowNames()).toEqual(['Алатау', 'Медеу', 'Турксиб']);
});

test('a double tap sends one request, and the home branch is left alone', async () => {
  await openSheet();
  const row = button(/Турксиб/);
  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  await advanceClock();
  expect(server.sent('POST /checkins').map(call => call.body)).toEqual([
    {branchId: 'turksib', secret: 'club-secret', attemptId: expect.any(String)},
  ]);
  expect(server.sent('PATCH /me')).toEqual([]);
});

test('closing sends nothing, and scanning resumes without reopening it at once', async () => {
  await openSheet();
  await tap('Закрыть');
  await scan(CLUB_CODE);
  expect(phone.camera.isActive).toBe(true);
  expect(screen.queryByText('В каком вы зале?')).toBeNull();
  await advanceClock(1500);
  await scan(CLUB_CODE);
  expect(screen.getByText('В каком вы зале?')).toBeOnTheScreen();
  expect(server.sent('POST /checkins')).toEqual([]);
});

test('after a refusal the member chooses again without rescanning, on a row at rest', async () => {
  server.answers['POST /checkins'] = ({body}) =>
    body.branchId === 'medeu'
      ? admission()
      : refuse('wrong_branch', {branch: TURKSIB, passBranch: MEDEU});
  await openSheet();
  await tap(/Турксиб/);
  expect(
    screen.getByText('Ваш абонемент — для зала «Медеу»'),
  ).toBeOnTheScreen();
  await tap('Выбрать другой зал');
  // The second half of a double tap lands on whichever row slides under it.
  await advanceClock(200);
  await tap(/Алатау/);
  expect(server.sent('POST /checkins')).toHaveLength(1);
  await sheetSettles();
  await tap(/Медеу/);
  expect(screen.getByText('Проходите!')).toBeOnTheScreen();
});

test('after two minutes the sheet closes and asks for a new scan', async () => {
  await openSheet();
  await advanceClock(120_000);
  expect(screen.queryByText('В каком вы зале?')).toBeNull();
  expect(screen.getByText(/Отсканируйте код ещё раз/)).toBeOnTheScreen();
});

test('with no branches loaded it loads them, with a retry', async () => {
  server.answers['GET /branches'] = refuse('rate_limited', {retryAfterSec: 1});
  await openSheet();
  expect(screen.getByText('Не удалось загрузить')).toBeOnTheScreen();
  server.answers['GET /branches'] = usualAnswers()['GET /branches'];
  await tap('Повторить');
  expect(rowNames()).toHaveLength(3);
});

test('before opening a row says that check-in has begun and when the gym opens; on a closed date, that', async () => {
  server.clockAhead = (11 * 60 + 35) * 60_000;
  server.answers['GET /branches'] = [
    MEDEU,
    {...TURKSIB, closedDates: ['2030-03-05']},
  ];
  await openSheet();
  expect(button(/Медеу/)).toHaveTextContent(
    /Отметиться можно, зал откроется в 07:00/,
  );
  expect(button(/Турксиб/)).toHaveTextContent('ТурксибСегодня закрыт');
});

test('a booking that holds the last session marks its row', async () => {
  server.answers['GET /me/pass'] = {
    pass: null,
    passes: [],
    bookings: [heldBooking()],
  };
  await openSheet();
  expect(button(/Медеу/)).toHaveTextContent(/Запись: сегодня, 20:00/);
});
