import {firstAnswer} from '../../services/doorResends';
import {createDoorFlow} from './doorFlow';

const CLUB_CODE = 'chk1|club|club-secret';
const TWO_MINUTES = 120_000;

beforeEach(() => jest.useFakeTimers());

function flowAnswering(...reasons) {
  const sent = [];
  const flow = createDoorFlow(scan => async () => {
    sent.push(scan);
    return {reason: reasons[sent.length - 1]};
  });
  return {flow, sent, now: () => flow.steps.getState()};
}

test.each([
  ['wrong_branch', true],
  ['branch_closed', true],
  ['no_valid_pass', false],
  ['code_invalid', false],
  ['admitted', false],
  ['unknown', false],
])('after %s, another branch can be chosen: %s', async (reason, can) => {
  const {flow, now} = flowAnswering(reason);
  flow.read(CLUB_CODE);
  flow.choose('a');
  await jest.advanceTimersByTimeAsync(TWO_MINUTES - 1);
  expect(now().canChooseAgain).toBe(can);
  await jest.advanceTimersByTimeAsync(1);
  expect(now().canChooseAgain).toBe(false);
});

test('the secret ends by the clock though timers stood still in the background', () => {
  const {flow, sent, now} = flowAnswering();
  flow.read(CLUB_CODE);
  jest.setSystemTime(Date.now() + TWO_MINUTES);
  flow.choose('a');
  expect(sent).toEqual([]);
  expect(now()).toEqual({step: 'scanning', note: 'timed_out'});
});

test('a choice late in the two minutes waits for its answer, but is not resent after them', async () => {
  const sendCopy = jest.fn(
    () =>
      new Promise(resolve => setTimeout(resolve, 4000, {reason: 'admitted'})),
  );
  const flow = createDoorFlow(
    () => (_, limits) => firstAnswer(sendCopy, limits),
  );
  flow.read(CLUB_CODE);
  await jest.advanceTimersByTimeAsync(TWO_MINUTES - 1000);
  flow.choose('a');
  await jest.advanceTimersByTimeAsync(4000);
  expect(sendCopy).toHaveBeenCalledTimes(1);
  expect(flow.steps.getState().verdict.reason).toBe('admitted');
});

test('with no network at all, ten seconds hold a dozen tries and not thousands', async () => {
  const sendCopy = jest.fn(async () => null);
  createDoorFlow(() => (_, limits) => firstAnswer(sendCopy, limits)).read(
    'chk1|a|s',
  );
  await jest.advanceTimersByTimeAsync(TWO_MINUTES);
  expect(sendCopy).toHaveBeenCalledTimes(11);
});
