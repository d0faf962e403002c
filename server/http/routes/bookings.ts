import {BOOKING_HORIZON_DAYS} from '@boxing-club/contract/club-rules';
import {DAY, clubDate} from '@boxing-club/contract/club-time';
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import {
  bookingById,
  bookingView,
  bookingsBetween,
  isOpen,
} from '../../bookings/bookings';
import {
  acceptBooking,
  cancelBooking,
  declineBooking,
} from '../../bookings/outcomes';
import {findCoach} from '../../coaches/coaches';
import {isoMoment} from '../../database/queries';
import type {Work} from '../../database/store';
import {found} from '../../errors/refusal';
import {requestBooking} from '../../rules/booking-requests';
import {freeSlots} from '../../schedule/free-slots';
import {
  anyCoach,
  coachIdOf,
  coachNamed,
  either,
  linked,
  memberNamed,
  ownOrClubAdminOf,
} from '../access';
import type {Routes} from '../route';

export const bookingRoutes: Routes = (route, {store}) => {
  const itsMember = memberNamed(linked('bookings', 'userId'));
  const itsCoach = coachNamed(linked('bookings', 'coachId'));
  const itsAdmin = ownOrClubAdminOf(linked('bookings', 'branchId'));

  const changing = (
    id: string,
    change: Work<void>,
  ): Promise<IndividualBooking> =>
    store.write(async scope => {
      await change(scope);
      return bookingView(await bookingById(scope.db, id));
    });

  route('GET /coaches/:id/free-slots', 'signed-in', async ({params, query}) => {
    const scope = store.read();
    const coach = found(await findCoach(scope.db, params.id));
    const slots = await freeSlots(
      scope,
      coach,
      query.branchId,
      clubDate(scope.now),
      BOOKING_HORIZON_DAYS,
    );
    return slots.map(slot => ({...slot, startsAt: isoMoment(slot.startsAt)}));
  });

  route('POST /bookings', 'signed-in', ({caller, body}) =>
    store
      .write(scope => requestBooking(scope, caller.id, body))
      .then(bookingView),
  );

  route(
    'GET /bookings/:id',
    either(itsMember, either(itsCoach, itsAdmin)),
    ({params}) => bookingById(store.read().db, params.id).then(bookingView),
  );

  route('POST /bookings/:id/cancel', itsMember, ({params: {id}, body}) =>
    changing(id, scope => cancelBooking(scope, id, body?.onlyIfFree)),
  );

  route('POST /bookings/:id/accept', itsCoach, ({params: {id}}) =>
    changing(id, scope => acceptBooking(scope, id)),
  );

  route(
    'POST /bookings/:id/decline',
    either(itsCoach, itsAdmin),
    ({caller, params: {id}}) =>
      changing(id, scope => declineBooking(scope, id, caller.id)),
  );

  route('GET /coach/bookings', anyCoach, async ({caller}) => {
    const {db, now} = store.read();
    const bookings = await bookingsBetween(
      db,
      'coachId',
      coachIdOf(caller),
      now - DAY,
      Number.MAX_SAFE_INTEGER,
    );
    return bookings.filter(isOpen).map(bookingView);
  });
};
