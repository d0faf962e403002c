import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useBooking = (id: string): Read<'GET /bookings/:id'> =>
  useRead('GET /bookings/:id', {id});

export const useCoachBookings = (): Read<'GET /coach/bookings'> =>
  useRead('GET /coach/bookings', {});

export const useRequestBooking = (): Write<'POST /bookings'> =>
  useWrite('POST /bookings', ({id}) => readKey('GET /bookings/:id', {id}));

export const useCancelBooking = (): Write<'POST /bookings/:id/cancel'> =>
  useWrite('POST /bookings/:id/cancel', ({id}) =>
    readKey('GET /bookings/:id', {id}),
  );

export const useAcceptBooking = (): Write<'POST /bookings/:id/accept'> =>
  useWrite('POST /bookings/:id/accept');

export const useDeclineBooking = (): Write<'POST /bookings/:id/decline'> =>
  useWrite('POST /bookings/:id/decline');
