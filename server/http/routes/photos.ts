import {branchView, findBranch} from '../../branches/branches';
import {findCoach} from '../../coaches/coaches';
import {found} from '../../errors/refusal';
import {addBranchPhoto, setCoachPhoto} from '../../photos/photos';
import {uploadedPhoto} from '../../photos/upload';
import {ownOrClubAdminOf, clubAdmin, pathBranch} from '../access';
import {CACHE_FOR_EVER} from '../headers';
import {outsideContract, type Routes} from '../route';

export const photoRoutes: Routes = (route, {store}, app) => {
  app.get<{Params: {id: string}}>(
    '/photos/:id',
    outsideContract('anyone'),
    async ({params}, reply) => {
      const photo = await store
        .read()
        .db.selectFrom('photos')
        .select('jpeg')
        .where('id', '=', params.id)
        .executeTakeFirst();
      const {jpeg} = found(photo);
      return reply
        .type('image/jpeg')
        .header('cache-control', CACHE_FOR_EVER)
        .send(jpeg);
    },
  );

  route(
    'POST /branches/:id/photos',
    ownOrClubAdminOf(pathBranch),
    async ({params, request}) => {
      const jpeg = await uploadedPhoto(request);
      return store.write(async ({db}) => {
        const branch = found(await findBranch(db, params.id));
        await addBranchPhoto(db, branch.id, jpeg);
        return branchView(db, branch);
      });
    },
  );

  route(
    'DELETE /branches/:id/photos/:photoId',
    ownOrClubAdminOf(pathBranch),
    ({params}) =>
      store.write(async ({db}) => {
        await db
          .deleteFrom('photos')
          .where('id', '=', params.photoId)
          .where('branchId', '=', params.id)
          .execute();
        return branchView(db, found(await findBranch(db, params.id)));
      }),
  );

  route('POST /coaches/:id/photo', clubAdmin, async ({params, request}) => {
    const jpeg = await uploadedPhoto(request);
    return store.write(async ({db}) => {
      await setCoachPhoto(db, found(await findCoach(db, params.id)), jpeg);
      return found(await findCoach(db, params.id));
    });
  });
};
