import {allBranches, branchView, findBranch} from '../../branches/branches';
import {allCoaches, worksAt} from '../../coaches/coaches';
import {Refusal, found} from '../../errors/refusal';
import {groupViews} from '../../groups/groups';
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
    const {db} = store.read();
    const branch = await branchView(db, found(await findBranch(db, id)));
    const groups = await groupViews(db, caller.id, {branchId: id, active: 1});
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
      const {db} = store.read();
      return {
        products: await productsAt(db, id),
        groups: await groupViews(db, caller.id, {branchId: id}),
      };
    },
  );

  route('POST /branches', clubAdmin, ({body}) =>
    store.write(({db}) => createBranch(db, body)),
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
        return editBranch(scope, params.id, body);
      }),
  );
};
