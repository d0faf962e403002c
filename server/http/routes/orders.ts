import {clubDate} from '@boxing-club/contract/club-time';
import type {Order} from '@boxing-club/contract/subjects/orders';
import {digitsIn} from '@boxing-club/contract/typed-input';
import {
  cashOrdersAt,
  deskOrderView,
  orderByDeskCode,
  refundsDueAt,
} from '../../orders/desk';
import {refreshPayment} from '../../orders/links';
import {
  cancelOrder,
  orderView,
  waitingOrdersOf,
  type OrderRecord,
} from '../../orders/orders';
import {confirmCash, recordRefund} from '../../orders/paying';
import {placeCashOrder, placeMobileOrder} from '../../orders/placing';
import {sellOnce} from '../../orders/selling';
import {takingsOn} from '../../orders/takings';
import {
  either,
  linked,
  memberNamed,
  ownAdminOf,
  ownOrClubAdminOf,
  pathBranch,
} from '../access';
import type {Routes} from '../route';

export const orderRoutes: Routes = (route, club) => {
  const {store, keyed, clock} = club;
  const itsBranch = linked('orders', 'branchId');
  const buyerOrDesk = either(
    memberNamed(linked('orders', 'userId')),
    ownOrClubAdminOf(itsBranch),
  );
  const shown = (order: OrderRecord): Order => orderView(order, clock());

  route('POST /orders', 'signed-in', async ({caller, body}) => {
    const wanted = {...body, userId: caller.id};
    return shown(
      wanted.method === 'cash'
        ? await store.write(scope => placeCashOrder(scope, keyed, wanted))
        : await placeMobileOrder(club, wanted),
    );
  });

  route('GET /orders/:id', buyerOrDesk, ({params}) =>
    refreshPayment(club, params.id).then(shown),
  );

  route('GET /me/orders', 'signed-in', async ({caller}) =>
    (await waitingOrdersOf(store.read(), caller.id)).map(shown),
  );

  route(
    'POST /orders/:id/confirm',
    ownAdminOf(itsBranch),
    ({caller, params, body}) =>
      store
        .write(scope =>
          confirmCash(scope, keyed, {
            orderId: params.id,
            adminId: caller.id,
            attemptId: body?.attemptId ?? null,
          }),
        )
        .then(shown),
  );

  route('POST /orders/:id/cancel', buyerOrDesk, ({caller, params}) =>
    store.write(scope => cancelOrder(scope, params.id, caller.id)).then(shown),
  );

  route(
    'POST /orders/:id/refunded',
    ownOrClubAdminOf(itsBranch),
    ({caller, params}) =>
      store
        .write(scope => recordRefund(scope, params.id, caller.id))
        .then(shown),
  );

  route(
    'GET /branches/:id/orders',
    ownOrClubAdminOf(pathBranch),
    async ({params, query: {deskCode}}) => {
      const scope = store.read();
      const orders = deskCode
        ? [await orderByDeskCode(scope.db, params.id, digitsIn(deskCode))]
        : await cashOrdersAt(scope, params.id);
      return orders.flatMap(order =>
        order ? deskOrderView(order, scope.now) : [],
      );
    },
  );

  route(
    'GET /branches/:id/refunds',
    ownOrClubAdminOf(pathBranch),
    async ({params}) => {
      const {db, now} = store.read();
      const orders = await refundsDueAt(db, params.id);
      return orders.map(order => deskOrderView(order, now));
    },
  );

  route('POST /branches/:id/passes', ownAdminOf(pathBranch), call =>
    store.write(scope => sellOnce(scope, keyed, call)),
  );

  route(
    'GET /branches/:id/takings',
    ownOrClubAdminOf(pathBranch),
    ({params, query}) => {
      const {db, now} = store.read();
      return takingsOn(db, params.id, query.date ?? clubDate(now));
    },
  );
};
