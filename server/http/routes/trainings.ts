import type {CoachDetail} from '@boxing-club/contract/subjects/trainings';
import {createOnce} from '../../database/attempts';
import type {Scope} from '../../database/store';
import {
  attendanceByKey,
  attendanceOf,
  markAbsence,
} from '../../rules/attendance';
import {coachTrainingsOn} from '../../schedule/coach-day';
import {coachWeek} from '../../schedule/coach-detail';
import {comingTrainings, monthCalendar} from '../../schedule/member-calendar';
import {addSlot, editSlot, removeSlot} from '../../schedule/slot-editing';
import type {UserRecord} from '../../users/users';
import {
  anyCoach,
  clubAdmin,
  coachIdOf,
  coachNamed,
  either,
  pathId,
} from '../access';
import type {Routes} from '../route';

export const trainingRoutes: Routes = (route, {store}) => {
  route('GET /me/calendar', 'signed-in', ({caller, query}) =>
    monthCalendar(store.read(), caller.id, query.month),
  );

  route('GET /me/next-training', 'signed-in', async ({caller}) => {
    const [training = null] = await comingTrainings(store.read(), caller.id);
    return {training};
  });

  route('GET /coach/trainings', anyCoach, async ({caller, query}) => {
    const scope = store.read();
    const entries = await coachTrainingsOn(
      scope,
      coachIdOf(caller),
      query.date,
    );
    const lists = await Promise.all(
      entries.map(entry => attendanceOf(scope, entry)),
    );
    return lists.map(list => list.training);
  });

  route('GET /coach/attendance', anyCoach, ({caller, query}) =>
    attendanceByKey(store.read(), coachIdOf(caller), query),
  );

  route('PUT /coach/absence', anyCoach, async ({caller, body}) => {
    await store.write(scope => markAbsence(scope, coachIdOf(caller), body));
    return {};
  });

  const slotEditor = either(clubAdmin, coachNamed(pathId));

  const changeSlots = (
    {caller, params}: {caller: UserRecord; params: {id: string}},
    change: (scope: Scope) => Promise<unknown>,
  ): Promise<CoachDetail> =>
    store.write(async scope => {
      await change(scope);
      return coachWeek(scope, params.id, caller);
    });

  route('POST /coaches/:id/slots', slotEditor, call =>
    changeSlots(call, scope =>
      createOnce(scope, call, {
        kind: 'slot',
        create: input => addSlot(scope.db, call.params.id, input),
        revise: (id, input) => editSlot(scope.db, call.params.id, id, input),
      }),
    ),
  );

  route('PATCH /coaches/:id/slots/:slotId', slotEditor, call =>
    changeSlots(call, ({db}) =>
      editSlot(db, call.params.id, call.params.slotId, call.body),
    ),
  );

  route('DELETE /coaches/:id/slots/:slotId', slotEditor, call =>
    changeSlots(call, ({db}) =>
      removeSlot(db, call.params.id, call.params.slotId),
    ),
  );
};
