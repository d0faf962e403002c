import {historyPage} from '../../check-ins/check-ins';
import {checkIn} from '../../door/check-in';
import {doorToday} from '../../door/door-log';
import {undoCheckIn} from '../../door/undo';
import {found, unlessRefused} from '../../errors/refusal';
import {findUser} from '../../users/users';
import {
  ownOrClubAdminOf,
  bodyBranch,
  doorStaffOf,
  linked,
  pathBranch,
} from '../access';
import type {Routes} from '../route';

export const checkInRoutes: Routes = (route, {store}) => {
  route(
    'POST /checkins',
    'signed-in',
    ({caller, body: {branchId, secret, attemptId}}) =>
      store
        .writeFor(caller.id, scope =>
          checkIn(scope, {
            member: caller,
            branchId,
            attemptId,
            proof: {secret},
          }),
        )
        .then(unlessRefused),
  );

  route(
    'POST /checkins/manual',
    doorStaffOf(bodyBranch),
    ({caller, body: {userId, branchId, attemptId}}) =>
      store
        .writeFor(userId, async scope => {
          const member = found(await findUser(scope.db, userId), 'userId');
          return checkIn(scope, {
            member,
            branchId,
            attemptId,
            proof: {byUserId: caller.id},
          });
        })
        .then(unlessRefused),
  );

  route(
    'POST /checkins/:id/undo',
    ownOrClubAdminOf(linked('checkIns', 'branchId')),
    async ({caller, params}) => {
      await store.write(scope => undoCheckIn(scope, params.id, caller.id));
      return {};
    },
  );

  route('GET /branches/:id/door', ownOrClubAdminOf(pathBranch), ({params}) =>
    doorToday(store.read(), params.id),
  );

  route('GET /me/checkins', 'signed-in', ({caller, query}) =>
    historyPage(store.read().db, caller.id, query.cursor),
  );
};
