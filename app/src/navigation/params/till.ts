import type {DeskOrder} from '@boxing-club/contract/subjects/orders';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import type {AtBranch} from './atBranch';

export type TillParams = {
  /** With no contact the form asks for a number, and stays for the next one. */
  Sell: AtBranch & {contact?: UserContact};
  TakeCash: {order: DeskOrder};
  Takings: AtBranch;
};
