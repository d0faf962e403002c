import {allCoaches} from '../../coaches/coaches';
import {createCoach, editCoach} from '../../rules/coach-editing';
import {coachDetail} from '../../schedule/coach-detail';
import {replaceSlots} from '../../schedule/slot-editing';
import {clubAdmin, coachNamed, either, pathId} from '../access';
import type {Routes} from '../route';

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
