import {clubDate} from '@boxing-club/contract/club-time';
import {passForHome} from '@boxing-club/contract/pass-rules';
import {bookingView, standingBookingsOf} from '../../bookings/bookings';
import {countLivePasses, passView, passesOf} from '../../passes/passes';
import {statementOf} from '../../passes/statement';
import {cancelPass, correctPass} from '../../rules/pass-corrections';
import {
  either,
  linked,
  memberNamed,
  ownAdminOf,
  ownOrClubAdminOf,
  pathBranch,
} from '../access';
import type {Routes} from '../route';

export const passRoutes: Routes = (route, {store}) => {
  const itsBranch = linked('passes', 'branchId');

  route('GET /me/pass', 'signed-in', async ({caller}) => {
    const scope = store.read();
    const {db, now} = scope;
    const passes = (await passesOf(db, caller.id)).map(pass =>
      passView(pass, now),
    );
    const bookings = await standingBookingsOf(scope, caller.id);
    return {
      pass: passForHome(passes, caller.homeBranchId, clubDate(now)),
      passes,
      bookings: bookings.filter(({checkInId}) => !checkInId).map(bookingView),
    };
  });

  route(
    'GET /branches/:id/live-passes',
    ownOrClubAdminOf(pathBranch),
    async ({params}) => ({
      count: await countLivePasses(store.read(), params.id),
    }),
  );

  route(
    'GET /passes/:id/statement',
    either(
      memberNamed(linked('passes', 'userId')),
      ownOrClubAdminOf(itsBranch),
    ),
    ({params}) => statementOf(store.read(), params.id),
  );

  route('PATCH /passes/:id', ownAdminOf(itsBranch), ({caller, params, body}) =>
    store.write(async scope =>
      passView(await correctPass(scope, params.id, body, caller.id), scope.now),
    ),
  );

  route(
    'POST /passes/:id/cancel',
    ownAdminOf(itsBranch),
    ({caller, params, body}) =>
      store.write(async scope =>
        passView(
          await cancelPass(scope, params.id, body, caller.id),
          scope.now,
        ),
      ),
  );
};
