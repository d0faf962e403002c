import type {AtBranch} from './atBranch';

export type BuyingParams = {
  Buy: AtBranch;
  Order: {orderId: string};
};
