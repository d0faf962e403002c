import {SECOND} from '@boxing-club/contract/club-time';
import type {TrainingKey} from '@boxing-club/contract/subjects/trainings';
import {useRead, useWrite, type Read, type Write} from './calls';

export const useCalendarMonth = (month: string): Read<'GET /me/calendar'> =>
  useRead('GET /me/calendar', {query: {month}});

export const useNextTraining = (): Read<'GET /me/next-training'> =>
  useRead('GET /me/next-training', {});

export const useCoachTrainings = (date: string): Read<'GET /coach/trainings'> =>
  useRead('GET /coach/trainings', {query: {date}});

export const useAttendance = (
  query: TrainingKey,
): Read<'GET /coach/attendance'> =>
  useRead('GET /coach/attendance', {query}, {refetchInterval: 10 * SECOND});

export const useMarkAbsence = (): Write<'PUT /coach/absence'> =>
  useWrite('PUT /coach/absence');
