import {allCoaches, findCoach} from '../../coaches/coaches';
import {createOnce} from '../../database/attempts';
import {found} from '../../errors/refusal';
import {createCoach, editCoach} from '../../rules/coach-editing';
import {coachWeek} from '../../schedule/coach-detail';
import {replaceSlots} from '../../schedule/slot-editing';
import {findUser} from '../../users/users';
import {clubAdmin, coachNamed, either, pathId} from '../access';
import type {Routes} from '../route';

export const coachRoutes: Routes = (route, {store}) => {
  route('GET /coaches', 'signed-in', async ({caller}) => {
    const coaches = await allCoaches(store.read().db);
    return coaches.filter(coach => coach.active || caller.clubAdmin);
  });

  route('GET /coaches/:id', 'signed-in', ({caller, params}) =>
    coachWeek(store.read(), params.id, caller),
  );

  route('GET /coaches/:id/record', clubAdmin, async ({params}) => {
    const {db} = store.read();
    const coach = found(await findCoach(db, params.id));
    const {phone} = found(await findUser(db, coach.userId));
    return {...coach, phone};
  });

  route('POST /coaches', clubAdmin, call =>
    store.write(async scope => {
      const id = await createOnce(scope, call, {
        kind: 'coach',
        create: async input => (await createCoach(scope, input)).id,
        revise: (made, input) => editCoach(scope, made, input),
      });
      return found(await findCoach(scope.db, id));
    }),
  );

  route('PATCH /coaches/:id', clubAdmin, ({params, body}) =>
    store.write(scope => editCoach(scope, params.id, body)),
  );

  route(
    'PUT /coaches/:id/slots',
    either(clubAdmin, coachNamed(pathId)),
    ({caller, params, body}) =>
      store.write(async scope => {
        await replaceSlots(scope.db, params.id, body);
        return coachWeek(scope, params.id, caller);
      }),
  );
};
