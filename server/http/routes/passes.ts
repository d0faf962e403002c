import {clubDate} from '@boxing-club/contract/club-time';
import {
  countLivePasses,
  liveAmong,
  passView,
  passesOf,
} from '../../passes/passes';
import {ownOrClubAdminOf, pathBranch} from '../access';
import type {Routes} from '../route';

export const passRoutes: Routes = (route, {store}) => {
  route('GET /me/pass', 'signed-in', async ({caller}) => {
    const {db, now} = store.read();
    const passes = await passesOf(db, caller.id);
    const live = liveAmong(passes, clubDate(now));
    const shown =
      live.find(pass => pass.branchId === caller.homeBranchId) ?? live[0];

    return {
      pass: shown ? passView(shown, now) : null,
      passes: passes.map(pass => passView(pass, now)),
    };
  });

  route(
    'GET /branches/:id/live-passes',
    ownOrClubAdminOf(pathBranch),
    async ({params}) => ({
      count: await countLivePasses(store.read(), params.id),
    }),
  );
};
