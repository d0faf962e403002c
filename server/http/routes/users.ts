import {deleteAccount} from '../../rules/account-deletion';
import {editProfile} from '../../rules/profile';
import {userView} from '../../users/users';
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
};
