import {dismissRefusal} from '../../door/door-log';
import {findForCoach, findForDesk, memberCard} from '../../rules/desk-search';
import {moveToNumber} from '../../rules/number-move';
import {
  administers,
  clubAdmin,
  doorStaffOf,
  ownOrClubAdminOf,
  pathBranch,
} from '../access';
import type {Routes} from '../route';

export const deskRoutes: Routes = (route, {store, keyed}) => {
  const itsAdmin = ownOrClubAdminOf(pathBranch);

  route(
    'POST /branches/:id/refusals/:refusalId/dismiss',
    itsAdmin,
    async ({caller, params: {id: branchId, refusalId: id}}) => {
      await store.write(scope =>
        dismissRefusal(scope, {id, branchId}, caller.id),
      );
      return {};
    },
  );

  route(
    'GET /branches/:id/members',
    doorStaffOf(pathBranch),
    ({caller, params, query}) => {
      const find = administers(caller, params.id) ? findForDesk : findForCoach;
      return find(store.read(), params.id, query);
    },
  );

  route('GET /branches/:id/members/:userId', itsAdmin, ({params}) =>
    memberCard(store.read(), params.id, params.userId),
  );

  route('PUT /members/:id/phone', clubAdmin, ({caller, params, body}) =>
    store.write(scope =>
      moveToNumber(scope, keyed, {
        ...body,
        userId: params.id,
        byUserId: caller.id,
      }),
    ),
  );
};
