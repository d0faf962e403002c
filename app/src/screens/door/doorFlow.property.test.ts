// The flow, its attempts and their resends, against a server that only counts.
import {HOUR, MINUTE, SECOND} from '@boxing-club/contract/club-time';
import fc from 'fast-check';
import {firstAnswer} from '../../services/doorResends';
import {createDoorFlow} from './doorFlow';

const oneOf = fc.constantFrom;

const fate = fc.record({
  loss: oneOf(
    'none',
    'none',
    'going',
    'returning',
    'cut going',
    'cut returning',
  ),
  going: oneOf(0, 100, 2 * SECOND, 12 * SECOND),
  returning: oneOf(0, 100, 2 * SECOND, 12 * SECOND),
  answer: oneOf('admitted', 'admitted', 'wrong_branch', 'rate_limited'),
});

const action = fc.oneof(
  fc.tuple(oneOf('read'), oneOf('chk1|club|s', 'chk1|a|s', 'junk')),
  fc.tuple(oneOf('choose'), oneOf('a', 'b')),
  fc.tuple(oneOf('retry')),
  fc.tuple(oneOf('closeChoice', 'chooseAgain', 'scanAgain', 'leaveAndReturn')),
  fc.tuple(oneOf('wait'), oneOf(1, 1500, 5 * SECOND, 11 * SECOND)),
  fc.tuple(oneOf('wait', 'sleep'), oneOf(11 * SECOND, 105 * SECOND, 3 * HOUR)),
);

const after = milliseconds =>
  new Promise(resolve => setTimeout(resolve, milliseconds));
const never = new Promise(() => {});

/**
 * It has no three-hour rule to hide a mistake of the app's: every attempt that
 * it has not admitted before can cost a session.
 */
function countingServer(fates) {
  const charged = new Set();
  let copies = 0;
  async function carry({attemptId}) {
    const {loss, going, returning, answer} = fates[copies++ % fates.length];
    await after(going);
    if (!loss.endsWith('going')) {
      if (answer === 'admitted') {
        charged.add(attemptId);
      }
      const reason = charged.has(attemptId) ? 'admitted' : answer;
      await after(returning);
      if (loss === 'none') {
        return {reason};
      }
    }
    return loss.startsWith('cut') ? null : never;
  }
  return {charged, carry};
}

async function play(fates, actions) {
  const server = countingServer(fates);
  const faults = [];
  const sent = [];
  /** The member's own decisions: a gym's code that was taken, or a row tapped. */
  const decisions = [];
  let scannedAt;

  function openDoor() {
    const door = {left: false, checkingSince: null};
    door.flow = createDoorFlow(scan => {
      const decision = {...scan, scannedAt, ids: new Set()};
      decisions.push(decision);
      return ({attemptId}, limits) =>
        firstAnswer(() => {
          const rules = {
            'sent after leaving': door.left,
            'sent with nobody watching':
              door.flow.steps.getState().step !== 'sending',
            'sent after ten seconds':
              Date.now() - door.checkingSince >= 10 * SECOND,
            'sent two minutes after the scan':
              Date.now() - decision.scannedAt >= 2 * MINUTE,
            'sent for an earlier decision': decision !== decisions.at(-1),
            'sent with no branch': scan.branchId === 'club',
          };
          faults.push(...Object.keys(rules).filter(rule => rules[rule]));
          decision.ids.add(attemptId);
          sent.push(attemptId);
          return server.carry({attemptId});
        }, limits);
    });
    door.flow.steps.subscribe(({step, verdict}) => {
      door.checkingSince = step === 'sending' ? Date.now() : null;
      if (door.left) {
        faults.push('changed after leaving');
      }
      if (verdict?.reason === 'admitted' && !server.charged.has(sent.at(-1))) {
        faults.push('green with no check-in');
      }
    });
    return door;
  }

  let door = openDoor();
  let asked = 0;
  for (const [name, argument] of actions) {
    const {step} = door.flow.steps.getState();
    if (name === 'leaveAndReturn') {
      door.flow.leave();
      door.left = true;
      // A tap can land while the screen slides away.
      door.flow.retry();
      door.flow.choose('a');
      door.flow.read('chk1|a|s');
      door = openDoor();
    } else if (name === 'sleep') {
      jest.setSystemTime(Date.now() + argument);
    } else if (name === 'wait') {
      await jest.advanceTimersByTimeAsync(argument);
    } else {
      scannedAt =
        name === 'read' && step === 'scanning' ? Date.now() : scannedAt;
      const taken = door.flow[name](argument);
      asked += Number(
        (taken && argument === 'chk1|a|s') ||
          (name === 'choose' && step === 'choosing'),
      );
    }
  }
  await jest.advanceTimersByTimeAsync(30 * SECOND);

  expect(faults).toEqual([]);
  expect(door.flow.steps.getState().step).not.toBe('sending');
  expect(decisions.filter(({ids}) => ids.size !== 1)).toEqual([]);
  expect(decisions.length).toBeLessThanOrEqual(asked);
  expect(server.charged.size).toBeLessThanOrEqual(asked);
  jest.clearAllTimers();
  return sent.length - decisions.length;
}

test('no order of losses, delays, taps and leaving charges a scan twice or sends after leaving', async () => {
  jest.useFakeTimers();
  let resends = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fate, {minLength: 1, maxLength: 12}),
      fc.array(action, {maxLength: 50, size: 'max'}),
      async (fates, actions) => {
        resends += await play(fates, actions);
      },
    ),
    {seed: 19, numRuns: 400},
  );
  expect(resends).toBeGreaterThan(400);
});
