import {allBranches, branchView, findBranch} from '../../branches/branches';
import {allCoaches, worksAt} from '../../coaches/coaches';
import {createOnce} from '../../database/attempts';
import {Refusal, found} from '../../errors/refusal';
import {advertisedGroups, groupViews} from '../../groups/views';
import {productsAt} from '../../products/products';
import {createBranch, editBranch} from '../../rules/branch-editing';
import {ownOrClubAdminOf, clubAdmin, pathBranch} from '../access';
import type {Routes} from '../route';

export const branchRoutes: Routes = (route, {store}) => {
  route('GET /branches', 'signed-in', async () => {
    const {db} = store.read();
    const branches = await allBranches(db);
    return Promise.all(branches.map(branch => branchView(db, branch)));
  });

  route('GET /branches/:id', 'signed-in', async ({caller, params: {id}}) => {
    const scope = store.read();
    const {db} = scope;
    const branch = await branchView(db, found(await findBranch(db, id)));
    const groups = await advertisedGroups(scope, caller.id, {branchId: id});
    const coaches = await allCoaches(db);
    return {
      ...branch,
      groups,
      coaches: coaches.filter(coach => worksAt(coach, id)),
    };
  });

  route(
    'GET /branches/:id/catalog',
    ownOrClubAdminOf(pathBranch),
    async ({caller, params: {id}}) => {
      const scope = store.read();
      return {
        products: await productsAt(scope.db, id),
        groups: await groupViews(scope, caller.id, {branchId: id}),
      };
    },
  );

  route('POST /branches', clubAdmin, call =>
    store.write(async scope => {
      const {db} = scope;
      const id = await createOnce(scope, call, {
        kind: 'branch',
        create: async input => (await createBranch(db, input)).id,
        revise: (madeId, input) =>
          editBranch(scope, madeId, input, call.caller.id),
      });
      return branchView(db, found(await findBranch(db, id)));
    }),
  );

  route(
    'PATCH /branches/:id',
    ownOrClubAdminOf(pathBranch),
    ({caller, params, body}) =>
      store.write(async scope => {
        const {active} = found(await findBranch(scope.db, params.id));
        // The desk keeps the branch's profile; opening or closing a gym is the owner's call.
        if ((body.active ?? active) !== active && !caller.clubAdmin) {
          throw new Refusal('forbidden');
        }
        return editBranch(scope, params.id, body, caller.id);
      }),
  );
};
