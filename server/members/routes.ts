import {administers, doorStaffOf, pathBranch} from '../http/access';
import type {Routes} from '../http/route';
import {userView} from './accounts';
import {deleteAccount} from './deletion';
import {findForCoach, findForDesk} from './desk-search';
import {editProfile} from './profile';

export const memberRoutes: Routes = (route, {store}) => {
  route('GET /me', 'signed-in', ({caller}) => userView(caller));

  route('PATCH /me', 'signed-in', ({caller, body}) =>
    store.writeFor(caller.id, scope => editProfile(scope, caller.id, body)),
  );

  route('DELETE /me', 'signed-in', async ({caller}) => {
    await store.write(scope => deleteAccount(scope, caller.id));
    return {};
  });

  route(
    'GET /branches/:id/members',
    doorStaffOf(pathBranch),
    ({caller, params, query}) =>
      administers(caller, params.id)
        ? findForDesk(store.read(), params.id, query.phone)
        : findForCoach(store.read(), query.phone),
  );
};
