import {livePassesOn} from '@boxing-club/contract/pass-rules';
import type {OpenRefusal} from '@boxing-club/contract/subjects/desk';
import type {DeskOrder} from '@boxing-club/contract/subjects/orders';
import type {Pass} from '@boxing-club/contract/subjects/passes';

export type Remedy =
  | {kind: 'checkIn'}
  | {kind: 'takeCash'; order: DeskOrder}
  | {kind: 'sell'}
  | {kind: 'correct'; pass: Pass};

/**
 * What would let the member in, the likeliest first. It goes by what they hold
 * now, since they may have paid after they were refused.
 */
export function remediesFor(
  {reason, passes, orders}: OpenRefusal,
  today: string,
): Remedy[] {
  if (reason === 'already_checked_in') {
    return [];
  }
  if (reason === 'branch_closed' || livePassesOn(passes, today).length > 0) {
    return [{kind: 'checkIn'}];
  }
  const order = orders.find(({method}) => method === 'cash');
  const pass = passes.find(({status}) => status !== 'cancelled');
  const remedies: Array<Remedy | false | undefined> = [
    order ? {kind: 'takeCash', order} : {kind: 'sell'},
    pass && {kind: 'correct', pass},
    // The door got no further than the code, and a booking may yet admit them.
    reason === 'code_invalid' && {kind: 'checkIn'},
  ];
  return remedies.filter(remedy => !!remedy);
}
