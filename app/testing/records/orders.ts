import {NOW} from './now';
import {atMedeu, terms} from './passes';

export const order = (fields = {}) => ({
  id: 'order',
  ...atMedeu,
  ...terms,
  validDays: 30,
  method: 'cash',
  amountKzt: 24_000,
  status: 'awaiting_cash',
  deskCode: '482913',
  paymentUrl: null,
  createdAt: new Date(NOW).toISOString(),
  expiresAt: '2030-03-11T14:00:00.000Z',
  paidAt: null,
  confirmedBy: null,
  passId: null,
  refundDue: false,
  supersededBy: null,
  ...fields,
});
