// Times that come round every week: a group's, or a coach's slot.
import {
  clubMoment,
  endOf,
  minutesOfDay,
  shiftDate,
  type TimeSpan,
  type Weekday,
} from './club-time';
import {isOpenThroughout, type WeekHours} from './hours';

interface TimeOfDay {
  startTime: string;
  durationMin: number;
}

export type WeeklyTime = TimeOfDay & {weekday: Weekday};

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
/** Any Sunday would do: club time has no seasons. */
const A_SUNDAY = '2024-01-07';

export const spanOn = (
  {startTime, durationMin}: TimeOfDay,
  date: string,
): TimeSpan => ({startsAt: clubMoment(date, startTime), durationMin});

export const weeklyTimesOf = ({
  weekdays,
  startTime,
  durationMin,
}: TimeOfDay & {weekdays: Weekday[]}): WeeklyTime[] =>
  weekdays.map(weekday => ({weekday, startTime, durationMin}));

const minuteOfWeek = ({weekday, startTime}: WeeklyTime): number =>
  weekday * DAY_MINUTES + minutesOfDay(startTime);

const startsDuring = (one: WeeklyTime, other: WeeklyTime): boolean =>
  (minuteOfWeek(one) - minuteOfWeek(other) + WEEK_MINUTES) % WEEK_MINUTES <
  other.durationMin;

/** Sunday night runs on into Monday. */
export const overlapWeekly = (one: WeeklyTime, other: WeeklyTime): boolean =>
  startsDuring(one, other) || startsDuring(other, one);

/** In a week with no closed date. */
export function withinHours(hours: WeekHours, time: WeeklyTime): boolean {
  const span = spanOn(time, shiftDate(A_SUNDAY, time.weekday));
  return isOpenThroughout({hours, closedDates: []}, span.startsAt, endOf(span));
}
