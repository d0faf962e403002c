import {clubAdmin, coachNamed, either, pathId} from '../http/access';
import type {Routes} from '../http/route';
import {allCoaches, coachDetail} from './coaches';
import {createCoach, editCoach, replaceSlots} from './editing';

export const coachRoutes: Routes = (route, {store}) => {
  route('GET /coaches', 'signed-in', async ({caller}) => {
    const coaches = await allCoaches(store.read().db);
    return coaches.filter(coach => coach.active || caller.clubAdmin);
  });

  route('GET /coaches/:id', 'signed-in', ({caller, params}) =>
    coachDetail(store.read().db, params.id, caller.id),
  );

  route('POST /coaches', clubAdmin, ({body}) =>
    store.write(scope => createCoach(scope, body)),
  );

  route('PATCH /coaches/:id', clubAdmin, ({params, body}) =>
    store.write(scope => editCoach(scope, params.id, body)),
  );

  route(
    'PUT /coaches/:id/slots',
    either(clubAdmin, coachNamed(pathId)),
    ({caller, params, body}) =>
      store.write(async ({db}) => {
        await replaceSlots(db, params.id, body);
        return coachDetail(db, params.id, caller.id);
      }),
  );
};
