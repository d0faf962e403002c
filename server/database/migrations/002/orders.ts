import type {Step} from '../step';

export const ORDER_STEPS: Step[] = [
  'alter table orders add "expiryToldAt" bigint',
  'alter table orders add "supersededBy" text',
  'alter table orders add "cancelledBy" text references users',
  'alter table orders add "attemptId" text',
  `update orders set "expiryToldAt" = "expiresAt",
    status = case method when 'cash' then 'awaiting_cash' else 'awaiting_mobile' end
    where status = 'expired'`,
  'create index orders_to_expire on orders ("expiryToldAt", status, "expiresAt")',
  // Partial, or SQLite would walk a branch's whole history by it for other questions.
  'create index orders_by_payment on orders ("branchId", "paidAt") where "paidAt" is not null',
  'create index orders_by_refund on orders ("branchId", "refundedAt") where "refundedAt" is not null',

  `alter table "paymentLinks" add stage text not null default 'open'`,
  `update "paymentLinks" set stage = 'settled' where "orderId" in
    (select id from orders where status in ('paid', 'failed'))`,
  // Format 1 could give a link up with no answer, so each of those is asked about again.
  `update "paymentLinks" set "nextAskAt" = "askedAt"
    where stage = 'open' and "nextAskAt" is null`,
  'create index links_by_last_ask on "paymentLinks" ("askedAt")',
];
