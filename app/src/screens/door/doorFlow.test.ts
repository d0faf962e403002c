import fc from 'fast-check';
import {createDoorFlow} from './doorFlow';

const CLUB_CODE = 'chk1|club|club-secret';
const TWO_MINUTES = 120_000;

beforeEach(() => jest.useFakeTimers());

function flowAnswering(...reasons) {
  const sent = [];
  const flow = createDoorFlow(async attempt => {
    sent.push(attempt);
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
  expect(now()).toEqual({step: 'scanning', timedOut: true});
});

test('an unknown result keeps its attempt past two minutes, until the flow is left', async () => {
  const {flow, sent} = flowAnswering('unknown', 'unknown');
  flow.read(CLUB_CODE);
  flow.choose('a');
  await jest.advanceTimersByTimeAsync(10 * TWO_MINUTES);
  flow.retry();
  await jest.advanceTimersByTimeAsync(0);
  flow.leave();
  flow.retry();
  expect(sent).toEqual([sent[0], sent[0]]);
});

test('whatever is tapped, one request is in flight at most, and only an unsettled one is repeated', async () => {
  const action = fc.oneof(
    fc.tuple(
      fc.constant('read'),
      fc.constantFrom(CLUB_CODE, 'chk1|a|s', 'junk'),
    ),
    fc.tuple(fc.constant('choose'), fc.constantFrom('a', 'b')),
    fc.tuple(
      fc.constantFrom('closeChoice', 'chooseAgain', 'retry', 'scanAgain'),
    ),
    fc.tuple(
      fc.constant('answer'),
      fc.constantFrom('admitted', 'unknown', 'rate_limited', 'wrong_branch'),
    ),
    fc.tuple(fc.constant('wait'), fc.constantFrom(2000, TWO_MINUTES)),
  );
  const property = fc.asyncProperty(
    fc.array(action, {maxLength: 60, size: 'max'}),
    async actions => {
      const calls = [];
      const flow = createDoorFlow(
        attempt => new Promise(resolve => calls.push({attempt, resolve})),
      );
      for (const [name, argument] of actions) {
        const open = calls.find(call => !call.reason);
        if (name === 'answer' && open) {
          open.reason = argument;
          open.resolve({reason: argument});
        }
        flow[name]?.(argument);
        await jest.advanceTimersByTimeAsync(name === 'wait' ? argument : 0);
        expect(calls.filter(call => !call.reason).length).toBeLessThanOrEqual(
          1,
        );
      }
      calls.forEach(({attempt}, index) => {
        expect(attempt.branchId).not.toBe('club');
        for (const earlier of calls
          .slice(0, index)
          .filter(call => call.attempt.attemptId === attempt.attemptId)) {
          expect(earlier.attempt).toEqual(attempt);
          expect(['unknown', 'rate_limited']).toContain(earlier.reason);
        }
      });
      flow.leave();
    },
  );
  await fc.assert(property, {seed: 19, numRuns: 150});
});
