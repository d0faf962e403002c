import {checkInById, historyPage} from '../../check-ins/check-ins';
import {lookUpAttempt} from '../../door/attempts';
import {checkIn} from '../../door/check-in';
import {doorToday} from '../../door/door-log';
import {checkInByHand} from '../../door/manual';
import {undoCheckIn} from '../../door/undo';
import {unlessRefused} from '../../errors/refusal';
import {
  administers,
  bodyBranch,
  doorStaffOf,
  linked,
  memberNamed,
  ownOrClubAdminOf,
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

  route('POST /checkins/manual', doorStaffOf(bodyBranch), ({caller, body}) =>
    store
      .writeFor(body.userId, scope =>
        checkInByHand(scope, caller, administers(caller, body.branchId), body),
      )
      .then(unlessRefused),
  );

  route('GET /attempts/:id', 'signed-in', ({caller, params, query}) =>
    lookUpAttempt(store.read(), params.id, caller.id, query.userId),
  );

  route(
    'GET /checkins/:id',
    memberNamed(linked('checkIns', 'userId')),
    async ({params}) => {
      const {undoneAt} = await checkInById(store.read().db, params.id);
      return {undone: undoneAt !== null};
    },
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
