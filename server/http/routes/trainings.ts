import {
  attendanceByKey,
  attendanceOf,
  markAbsence,
  type CoachUser,
} from '../../rules/attendance';
import {coachTrainingsOn} from '../../schedule/coach-day';
import {comingTrainings, monthCalendar} from '../../schedule/member-calendar';
import type {UserRecord} from '../../users/users';
import {anyCoach, coachIdOf} from '../access';
import type {Routes} from '../route';

const coachUserOf = (caller: UserRecord): CoachUser => ({
  id: caller.id,
  coachId: coachIdOf(caller),
});

export const trainingRoutes: Routes = (route, {store}) => {
  route('GET /me/calendar', 'signed-in', ({caller, query}) =>
    monthCalendar(store.read().db, caller.id, query.month),
  );

  route('GET /me/next-training', 'signed-in', async ({caller}) => {
    const [training = null] = await comingTrainings(store.read(), caller.id);
    return {training};
  });

  route('GET /coach/trainings', anyCoach, async ({caller, query}) => {
    const scope = store.read();
    const coach = coachUserOf(caller);
    const sessions = await coachTrainingsOn(scope, coach.coachId, query.date);
    const lists = await Promise.all(
      sessions.map(session => attendanceOf(scope.db, coach, session)),
    );
    return lists.map(list => list.training);
  });

  route('GET /coach/attendance', anyCoach, ({caller, query}) =>
    attendanceByKey(store.read(), coachUserOf(caller), query),
  );

  route('PUT /coach/absence', anyCoach, async ({caller, body}) => {
    await store.write(scope => markAbsence(scope, coachUserOf(caller), body));
    return {};
  });
};
