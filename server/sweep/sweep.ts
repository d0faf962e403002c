import {SECOND} from '@boxing-club/contract/club-time';
import {setTimeout as sleep} from 'node:timers/promises';
import {settleAllBookings} from '../bookings/outcomes';
import type {Club} from '../club';
import type {Chore} from '../database/chore';
import type {Work} from '../database/store';
import {forgetOldRefusals} from '../door/door-log';
import {askAboutDueLinks} from '../orders/links';
import {expireOrders} from '../orders/orders';
import {purgeDeletedAccounts} from '../rules/account-deletion';
import {forgetOldCodes} from '../sign-in/codes';
import {forgetOldTokens} from '../sign-in/tokens';
import {doChores, type Round} from './chores';
import {steadyClock} from './steady-clock';

const SWEEP_EVERY = 5 * SECOND;

const CHORES: Array<Chore | Work<unknown>> = [
  settleAllBookings,
  expireOrders,
  purgeDeletedAccounts,
  forgetOldRefusals,
  forgetOldCodes,
  forgetOldTokens,
];

/** Does what time alone changes. */
export async function sweep(
  club: Club,
  round: Round = {steadyNow: club.clock()},
): Promise<void> {
  for (const chore of CHORES) {
    await (typeof chore === 'function'
      ? club.store.write(chore).catch(err => club.log.error({err}))
      : doChores(club, [chore], round));
  }
}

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
