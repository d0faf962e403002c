import {SECOND} from '@boxing-club/contract/club-time';
import {setTimeout as sleep} from 'node:timers/promises';
import {settleAllBookings} from '../bookings/outcomes';
import type {Club} from '../club';
import {forgetOldRefusals} from '../door/door-log';
import {askAboutDueLinks} from '../orders/links';
import {expireOrders} from '../orders/orders';
import {expirePasses} from '../passes/passes';
import {purgeDeletedAccounts} from '../rules/account-deletion';
import {forgetOldCodes} from '../sign-in/codes';
import {forgetOldTokens} from '../sign-in/tokens';

const SWEEP_EVERY = 5 * SECOND;

const CHORES = [
  settleAllBookings,
  expirePasses,
  expireOrders,
  purgeDeletedAccounts,
  forgetOldRefusals,
  forgetOldCodes,
  forgetOldTokens,
];

/**
 * Does what time alone changes. Each chore finds its work under the write lock,
 * so a second process finds it done, and one that fails holds up no other.
 */
export async function sweep({store, log}: Club): Promise<void> {
  for (const chore of CHORES) {
    await store
      .write(chore)
      .catch(err => log.error({err}, `the sweep failed at ${chore.name}`));
  }
}

/** Sweeps now and from then on. The function returned stops it, once a round in hand is over. */
export function keepSweeping(club: Club): () => Promise<void> {
  const stopped = new AbortController();
  const {signal} = stopped;
  // Payments have a loop of their own, so that a silent provider delays nothing else.
  const loops = [sweep, askAboutDueLinks].map(async round => {
    while (!signal.aborted) {
      await round(club).catch(err =>
        club.log.error({err}, `${round.name} failed`),
      );
      await sleep(SWEEP_EVERY, null, {signal}).catch(() => {});
    }
  });
  return async () => {
    stopped.abort();
    await Promise.all(loops);
  };
}
