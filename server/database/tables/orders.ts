import type {Order, PayMethod} from '@boxing-club/contract/subjects/orders';
import type {Flag, MemberAtBranch, Terms} from './columns';

export interface OrderTables {
  orders: MemberAtBranch &
    Terms & {
      productId: string;
      validDays: number;
      method: PayMethod;
      amountKzt: number;
      /** Expiry is read from the dates, so a wrong clock leaves no mark. */
      status: Exclude<Order['status'], 'expired'>;
      deskCode: string | null;
      createdAt: number;
      expiresAt: number;
      paidAt: number | null;
      confirmedBy: string | null;
      passId: string | null;
      refundDue: Flag;
      refundedAt: number | null;
      refundedBy: string | null;
      expiryToldAt: number | null;
      supersededBy: string | null;
      cancelledBy: string | null;
      /** Of the confirmation that took the cash. */
      attemptId: string | null;
    };
  paymentLinks: {
    orderId: string;
    providerRef: string;
    url: string;
    issuedAt: number;
    diesAt: number;
    /** The provider's own polling interval, in milliseconds. */
    askEvery: number;
    askedAt: number;
    /** Null once the answer is final, or the link is too old to ask about. */
    nextAskAt: number | null;
    /** An `open` link stands in the way of a new one. Only a `settled` one has had its final answer. */
    stage: 'open' | 'replaced' | 'settled';
  };
  usedTrials: {phoneKey: string};
}
