import type {AtBranch} from './atBranch';

/** The group that the member is buying a membership in order to join. */
type ForGroup = {groupId?: string};

export type BuyingParams = {
  Buy: AtBranch & ForGroup;
  Order: {orderId: string} & ForGroup;
};
