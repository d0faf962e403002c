import {createOnce} from '../../database/attempts';
import {addGroup, editGroup} from '../../groups/editing';
import {lapsedAmong, seatsOf} from '../../groups/seat-holding';
import {
  joinGroup,
  releaseSeat,
  takeSeatAway,
  usersIn,
} from '../../groups/seats';
import {groupDetail} from '../../groups/views';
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
      await releaseSeat(scope, {groupId: params.id, userId: caller.id});
      return groupDetail(scope, params.id, caller);
    }),
  );

  route('POST /groups', ownOrClubAdminOf(bodyBranch), call =>
    store.write(async scope => {
      const id = await createOnce(scope, call, {
        kind: `group at ${call.body.branchId}`,
        create: input => addGroup(scope, input),
        revise: (madeId, input) => editGroup(scope, madeId, input),
      });
      return groupDetail(scope, id, call.caller);
    }),
  );

  route('PATCH /groups/:id', itsAdmin, ({caller, params, body}) =>
    store.write(async scope => {
      await editGroup(scope, params.id, body);
      return groupDetail(scope, params.id, caller);
    }),
  );

  route('GET /groups/:id/members', itsAdmin, async ({params}) => {
    const {db, now} = store.read();
    const seats = await seatsOf(db, {groupId: params.id});
    const lapsed = new Set(lapsedAmong(seats, now).map(seat => seat.userId));
    const members = await usersIn(db, seats);
    return members.map(member => ({
      ...contactView(member.id, member),
      lapsed: lapsed.has(member.id),
    }));
  });

  route('DELETE /groups/:id/members/:userId', itsAdmin, async ({params}) => {
    await store.write(scope =>
      takeSeatAway(
        scope,
        {groupId: params.id, userId: params.userId},
        'group_removed',
      ),
    );
    return {};
  });
};
