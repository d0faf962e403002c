import type {TrainingKey} from '@boxing-club/contract/subjects/trainings';
import {readKey} from '../store/readCache';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useCalendarMonth = (month: string): Read<'GET /me/calendar'> =>
  useRead('GET /me/calendar', {query: {month}});

export const useNextTraining = (): Read<'GET /me/next-training'> =>
  useRead('GET /me/next-training', {});

export const useCoachTrainings = (date: string): Read<'GET /coach/trainings'> =>
  useRead('GET /coach/trainings', {query: {date}});

export const useAttendance = (
  query: TrainingKey,
): Read<'GET /coach/attendance'> => useRead('GET /coach/attendance', {query});

export const useMarkAbsence = (): Write<'PUT /coach/absence'> =>
  useWrite('PUT /coach/absence');

const coachRead = ({id}: {id: string}): ReturnType<typeof readKey> =>
  readKey('GET /coaches/:id', {id});

export const useAddSlot = (): Write<'POST /coaches/:id/slots'> =>
  useWrite('POST /coaches/:id/slots', coachRead);

export const useEditSlot = (): Write<'PATCH /coaches/:id/slots/:slotId'> =>
  useWrite('PATCH /coaches/:id/slots/:slotId', coachRead);

export const useRemoveSlot = (): Write<'DELETE /coaches/:id/slots/:slotId'> =>
  useWrite('DELETE /coaches/:id/slots/:slotId', coachRead);
