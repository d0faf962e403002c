import {SECOND} from '@boxing-club/contract/club-time';
import {setTimeout as sleep} from 'node:timers/promises';
import {settleAllBookings} from '../bookings/outcomes';
import type {Club} from '../club';
import {forgetOldAttempts} from '../database/attempts';
import type {Chore} from '../database/chore';
import {forgetOldRefusals} from '../door/door-log';
import {askAboutDueLinks} from '../orders/links';
import {expireOrders} from '../orders/orders';
import {purgeDeletedAccounts} from '../rules/account-deletion';
import {reviveBookings} from '../rules/booking-revival';
import {forgetOldCodes} from '../sign-in/codes';
import {forgetOldGuesses} from '../sign-in/guesses';
import {forgetOldTokens} from '../sign-in/tokens';
import {doChores, type Round} from './chores';
import {steadyClock} from './steady-clock';

const SWEEP_EVERY = 5 * SECOND;

const CHORES: Chore[] = [
  reviveBookings,
  settleAllBookings,
  expireOrders,
  purgeDeletedAccounts,
  forgetOldRefusals,
  forgetOldCodes,
  forgetOldGuesses,
  forgetOldTokens,
  forgetOldAttempts,
];

/** Does what time alone changes. Unless told otherwise, it trusts the clock. */
export const sweep = (
  club: Club,
  round: Round = {steadyNow: club.clock()},
): Promise<void> => doChores(club, CHORES, round);

export type Duty = (club: Club, round: Round) => Promise<unknown>;

/** Sweeps now and from then on. The function returned stops it, once the work in hand is over. */
export function keepSweeping(
  club: Club,
  moreDuties: Duty[] = [],
): () => Promise<void> {
  const stopped = new AbortController();
  const {signal} = stopped;
  const steadyNow = steadyClock(club.clock);
  const askProvider: Duty = () => askAboutDueLinks(club);
  // Each has a loop of its own, so that a silent provider delays nothing else.
  const loops = [sweep, askProvider, ...moreDuties].map(async duty => {
    while (!signal.aborted) {
      await duty(club, {steadyNow: steadyNow(), signal}).catch(err =>
        club.log.error({err}, `${duty.name} failed`),
      );
      await sleep(SWEEP_EVERY, null, {signal}).catch(() => {});
    }
  });
  return async () => {
    stopped.abort();
    await Promise.all(loops);
  };
}
