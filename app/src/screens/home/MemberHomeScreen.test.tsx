import {fireEvent, screen} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';
import {
  heldBooking,
  expectNoTexts,
  expectTexts,
  skipTime,
} from '../../../testing/atTheDoor';
import {MEDEU, SHUT, TURKSIB} from '../../../testing/records/branches';
import {pass} from '../../../testing/records/passes';
import {user} from '../../../testing/records/users';
import {server} from '../../../testing/standIn';
import {advanceClock, launchSignedIn, tap} from '../../../testing/wholeApp';
import palette from '../../constants/palette.json';

const USED_UP = pass({sessionsLeft: 0, status: 'used_up'});
const at = branch => ({branchId: branch.id, branchName: branch.name});
const card = () => screen.getByTestId('pass-card');

function homeWith(passes, bookings = []) {
  server.answers['GET /me/pass'] = {pass: null, passes, bookings};
  return launchSignedIn();
}

test("a last session held by today's booking is no reason to buy", async () => {
  await homeWith([USED_UP], [heldBooking()]);
  expect(card()).toHaveTextContent(
    /Занятие отложено для записи.*сегодня, 20:00 · Медеу/,
  );
  expectNoTexts(/Купите абонемент/);
});

test('past midnight a pass that has ended is gone, with no word from the server', async () => {
  await homeWith([pass({endsAt: '2030-03-04'})]);
  server.reachable = false;
  await skipTime(5 * 3_600_000);
  await advanceClock(60_000);
  expectTexts('Купите абонемент, чтобы начать');
});

test('of two passes that end together, the older is shown, as it is spent first', async () => {
  const newer = pass({
    id: 'a',
    sessionsLeft: 12,
    createdAt: '2030-03-02T05:00:00.000Z',
  });
  await homeWith([newer, pass({id: 'b'})]);
  expect(card()).toHaveTextContent(/8занятий осталось/);
});

test.each([
  ['nothing', [], true],
  ['a pass at another gym', [pass({id: 'later', ...at(TURKSIB)})], true],
  ['a later pass', [pass({id: 'later'})], false],
])(
  'a pass about to end, with %s in hand, warns: %s',
  async (_, others, warns) => {
    await homeWith([pass({endsAt: '2030-03-05'}), ...others]);
    expect(
      card().findAllByProps({color: palette.fixed.warning}).length > 0,
    ).toBe(warns);
  },
);

test.each([
  ['a live pass', pass()],
  ['a pass that is used up', USED_UP],
])('the card leads to the statement of %s', async (_, held) => {
  server.answers['GET /passes/:id/statement'] = {pass: held, lines: []};
  await homeWith([held]);
  await tap(/Выписка/);
  expect(server.sent('GET /passes/:id/statement')[0].id).toBe(held.id);
});

test.each([
  [
    'at home too',
    [pass({id: 'away', endsAt: '2030-03-20', ...at(TURKSIB)}), pass()],
    MEDEU,
  ],
  ['only at another gym', [pass(at(TURKSIB))], TURKSIB],
  ['only at a gym that is switched off', [pass(at(SHUT))], MEDEU],
])(
  'with a pass %s, booking opens where it can be paid',
  async (_, passes, branch) => {
    await homeWith(passes);
    await advanceClock(2500);
    server.calls = [];
    await tap(/Выберите тренера/);
    expect(server.sent('GET /branches/:id').map(call => call.id)).toContain(
      branch.id,
    );
  },
);

test('a home gym that is switched off offers neither Buy nor booking', async () => {
  server.answers['GET /me'] = user({homeBranchId: SHUT.id});
  await homeWith([]);
  expectTexts(SHUT.name);
  expectNoTexts('Купить', /Выберите тренера/);
});

test('the card keeps its frame when it is measured as nothing under another screen', async () => {
  await homeWith([pass()]);
  const [frame] = card().findAll(node => Boolean(node.props.onLayout));
  for (const size of [300, 0]) {
    fireEvent(frame, 'layout', {
      nativeEvent: {layout: {width: size, height: size}},
    });
  }
  expect(card().findByType(Rect).props.width).toBe(298.5);
});
