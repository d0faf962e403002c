import {deleteAccount} from '../../rules/account-deletion';
import {findForCoach, findForDesk} from '../../rules/desk-search';
import {editProfile} from '../../rules/profile';
import {userView} from '../../users/users';
import {administers, doorStaffOf, pathBranch} from '../access';
import type {Routes} from '../route';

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
