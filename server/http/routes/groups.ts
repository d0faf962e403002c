import {createGroup, editGroup} from '../../groups/editing';
import {freeSeat, groupDetail, joinGroup, seatedIn} from '../../groups/seats';
import {contactView} from '../../users/users';
import {ownOrClubAdminOf, bodyBranch, linked} from '../access';
import type {Routes} from '../route';

export const groupRoutes: Routes = (route, {store}) => {
  const itsAdmin = ownOrClubAdminOf(linked('groups', 'branchId'));

  route('GET /groups/:id', 'signed-in', ({caller, params}) =>
    groupDetail(store.read(), params.id, caller),
  );

  route('POST /groups/:id/join', 'signed-in', ({caller, params}) =>
    store.write(scope => joinGroup(scope, params.id, caller.id)),
  );

  route('POST /groups/:id/leave', 'signed-in', ({caller, params}) =>
    store.writeFor(caller.id, async scope => {
      await freeSeat(scope.db, params.id, caller.id);
      return groupDetail(scope, params.id, caller);
    }),
  );

  route('POST /groups', ownOrClubAdminOf(bodyBranch), ({caller, body}) =>
    store.write(async scope =>
      groupDetail(scope, await createGroup(scope.db, body), caller),
    ),
  );

  route('PATCH /groups/:id', itsAdmin, ({caller, params, body}) =>
    store.write(async scope => {
      await editGroup(scope.db, params.id, body);
      return groupDetail(scope, params.id, caller);
    }),
  );

  route('GET /groups/:id/members', itsAdmin, async ({params}) => {
    const members = await seatedIn(store.read().db, params.id);
    return members.map(member => contactView(member.id, member));
  });

  route('DELETE /groups/:id/members/:userId', itsAdmin, async ({params}) => {
    await store.write(({db}) => freeSeat(db, params.id, params.userId));
    return {};
  });
};
