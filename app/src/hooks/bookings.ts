import type {SentOf} from '@boxing-club/contract/endpoints';
import {refusalIn} from '../services/api';
import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';
import {usePasses} from './passes';

export const useBooking = (id: string): Read<'GET /bookings/:id'> =>
  useRead('GET /bookings/:id', {id});

export const useCoachBookings = (): Read<'GET /coach/bookings'> =>
  useRead('GET /coach/bookings', {});

type WantedSlot = SentOf<'POST /bookings', 'body'>;

interface BookingRequest {
  send: (slot: WantedSlot) => void;
  busy: boolean;
  error: unknown;
  /** The request whose reply was lost. It is safe to send again. */
  unsettled: WantedSlot | undefined;
  /** From the reply, or found among the member's bookings if that was lost. */
  bookingId: string | undefined;
}

export function useBookingRequest(): BookingRequest {
  const {mutate, data, error, variables, isPending} = useWrite(
    'POST /bookings',
    ({id}) => readKey('GET /bookings/:id', {id}),
  );
  const bookings = usePasses().data?.bookings;
  const unsettled = error && !refusalIn(error) ? variables.body : undefined;
  const found = bookings?.find(
    ({coachId, startsAt}) =>
      coachId === unsettled?.coachId && startsAt === unsettled.startsAt,
  );
  return {
    send: body => mutate({body}),
    busy: isPending,
    error,
    unsettled,
    bookingId: (data ?? found)?.id,
  };
}

export const useCancelBooking = (): Write<'POST /bookings/:id/cancel'> =>
  useWrite('POST /bookings/:id/cancel', ({id}) =>
    readKey('GET /bookings/:id', {id}),
  );

export const useAcceptBooking = (): Write<'POST /bookings/:id/accept'> =>
  useWrite('POST /bookings/:id/accept');

export const useDeclineBooking = (): Write<'POST /bookings/:id/decline'> =>
  useWrite('POST /bookings/:id/decline');
