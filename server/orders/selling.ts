// A sale at the desk is a cash order that is paid as it is made, so the takings,
// the trial limit and "one purchase is one payment" need no second path.
import {passEndDate} from '@boxing-club/contract/club-rules';
import {clubDate, daysBetween} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {validDaysField} from '@boxing-club/contract/fields';
import type {Sale} from '@boxing-club/contract/subjects/orders';
import type {Product} from '@boxing-club/contract/subjects/products';
import {createOnce} from '../database/attempts';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {badField, found} from '../errors/refusal';
import {passById, passView} from '../passes/passes';
import type {KeyedHash} from '../secrets';
import {contactView, ensureUser} from '../users/users';
import {selectDeskOrders} from './desk';
import {productOnSale, saveOrder} from './offers';
import {orderById} from './orders';
import {takePayment, type OwnTerms} from './paying';

interface SaleCall {
  caller: {id: string};
  params: {id: string};
  body: ParsedOf<'POST /branches/:id/passes', 'body'>;
}

function ownTermsOf(
  {sessionsLeft, endsAt, amountKzt, note}: SaleCall['body'],
  product: Product,
  today: string,
): OwnTerms {
  if (
    sessionsLeft !== undefined &&
    (sessionsLeft === null) !== (product.sessions === null)
  ) {
    throw badField('sessionsLeft', 'invalid');
  }
  if (
    endsAt &&
    !validDaysField.safeParse(daysBetween(today, endsAt) + 1).success
  ) {
    throw badField('endsAt', 'end_date_range');
  }
  const differs = [
    [sessionsLeft, product.sessions],
    [endsAt, passEndDate(today, product.validDays)],
    [amountKzt, product.priceKzt],
  ].some(([own, usual]) => own !== undefined && own !== usual);
  if (differs && !note) {
    throw badField('note', 'note_required');
  }
  return {
    sessionsLeft: sessionsLeft ?? undefined,
    endsAt,
    note: note || undefined,
  };
}

async function sell(
  scope: Scope,
  keyed: KeyedHash,
  {caller, params, body}: SaleCall,
): Promise<string> {
  const {db, now} = scope;
  const {phone, firstName, lastName} = body;
  const product = await productOnSale(db, keyed, body.productId, phone);
  if (product.branchId !== params.id) {
    throw badField('productId', 'unknown_id');
  }
  const own = ownTermsOf(body, product, clubDate(now));
  const id = newId();
  await saveOrder(scope, product, {
    id,
    userId: await ensureUser(scope, phone, {firstName, lastName}),
    method: 'cash',
    amountKzt: body.amountKzt ?? product.priceKzt,
  });
  await takePayment(scope, keyed, await orderById(db, id), caller.id, own);
  return id;
}

/** Repeating the attempt gives the same sale back. */
export async function sellOnce(
  scope: Scope,
  keyed: KeyedHash,
  call: SaleCall,
): Promise<Sale> {
  const {db, now} = scope;
  const id = await createOnce(scope, call, {
    kind: 'sale',
    create: () => sell(scope, keyed, call),
  });
  const order = await selectDeskOrders(db)
    .where('orders.id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...contactView(order.userId, order),
    amountKzt: order.amountKzt,
    pass: passView(await passById(db, found(order.passId ?? undefined)), now),
  };
}
