import {DAY, MINUTE} from '@boxing-club/contract/club-time';
import {screen} from '@testing-library/react-native';
import {
  expectNoTexts,
  expectTexts,
  skipTime,
  verdictFor,
} from '../../../testing/atTheDoor';
import {MEDEU} from '../../../testing/records/branches';
import {admission, pass} from '../../../testing/records/passes';
import {refuse, server} from '../../../testing/standIn';
import {advanceClock, button} from '../../../testing/wholeApp';

const CLOCK = /^\d\d:\d\d:\d\d$/;
const LAST_SESSION = {sessionsLeft: 0, status: 'used_up'};

async function rescanAfter(minutes) {
  server.clockAhead = minutes * MINUTE;
  await verdictFor(refuse('already_checked_in', admission()));
}

test("the gym's name is set as large as the member's", async () => {
  await verdictFor(admission());
  const sizeOf = text =>
    screen.getByText(text).props.className.match(/text-\dxl/)?.[0];
  expect([sizeOf('Медеу'), sizeOf('Әлия Сынақ')]).toEqual([
    'text-2xl',
    'text-2xl',
  ]);
});

test('a verdict left open stops being a live admission after three minutes', async () => {
  await verdictFor(admission());
  await advanceClock(3 * MINUTE - 2000);
  expectTexts('Проходите!', CLOCK);
  await advanceClock(2000);
  expectNoTexts('Проходите!', CLOCK);
  expectTexts('Отметка была сделана', '3 мин', '7 занятий');
  await skipTime(2 * DAY);
  await advanceClock(1000);
  expectTexts('2 дн.');
});

test('an undo at the desk takes the green away', async () => {
  await verdictFor(admission());
  server.answers['GET /checkins/:id'] = {undone: true};
  await advanceClock(6000);
  expectTexts('Отметка отменена');
  expectNoTexts('Проходите!', CLOCK);
  expect(button('Сканировать ещё раз')).toBeEnabled();
});

test('a rescan within 15 minutes is live, for as long as an admission is', async () => {
  await rescanAfter(14);
  expectTexts(/^Проходите\./, CLOCK);
  await advanceClock(3 * MINUTE + 1000);
  expectNoTexts(/Проходите/, CLOCK);
});

test.each([
  [16, '16 мин'],
  [170, '3 ч'],
])(
  'a rescan after %d minutes shows how long ago, and no clock',
  async (minutes, figure) => {
    await rescanAfter(minutes);
    expectTexts('Вы уже отметились', figure, 'назад');
    expectNoTexts(/Проходите/, CLOCK);
  },
);

test.each([
  ['is used up', LAST_SESSION, ['12', /Теперь действует «Двенадцать»/]],
  [
    'ends soon',
    {endsAt: '2030-03-05'},
    ['7', /Следующий абонемент: «Двенадцать» · 12 занятий/],
  ],
])(
  'when the pass %s and the next is in hand, it is named and nothing is offered',
  async (_, fields, texts) => {
    const nextPass = pass({
      id: 'next',
      title: 'Двенадцать',
      sessionsLeft: 12,
      endsAt: '2030-04-20',
    });
    await verdictFor(admission(fields, {nextPass}));
    expectTexts(...texts);
    expectNoTexts('0', /Купить/, /последнее занятие/, /скоро закончится/);
  },
);

test('a gym that has been switched off since the check-in offers no purchase', async () => {
  server.answers['GET /branches'] = [{...MEDEU, active: false}];
  await verdictFor(refuse('already_checked_in', admission(LAST_SESSION)));
  expectTexts('Вы уже отметились');
  expectNoTexts(/Купить/);
});
