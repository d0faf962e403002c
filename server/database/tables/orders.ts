import type {Order, PayMethod} from '@boxing-club/contract/subjects/orders';
import type {Flag, MemberAtBranch, Terms} from './columns';

export interface OrderTables {
  orders: MemberAtBranch &
    Terms & {
      productId: string;
      validDays: number;
      method: PayMethod;
      amountKzt: number;
      status: Order['status'];
      deskCode: string | null;
      createdAt: number;
      expiresAt: number;
      paidAt: number | null;
      confirmedBy: string | null;
      passId: string | null;
      refundDue: Flag;
      refundedAt: number | null;
      refundedBy: string | null;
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
  };
  usedTrials: {phoneKey: string};
}
