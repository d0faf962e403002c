// Dates and times in words, always in club time. Month and weekday names come
// from the translations: Chromium and Hermes have no Kazakh `Intl` data.
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  clubDate,
  clubTime,
  daysBetween,
  weekdayOf,
  type Weekday,
} from '@boxing-club/contract/club-time';
import {
  hoursOn,
  workingDate,
  type DayHours,
  type OpeningTimes,
} from '@boxing-club/contract/hours';
import {t} from 'i18next';
import {isDateInDoubt, serverNow, serverToday} from '../store/serverClock';

export const weekdayName = (weekday: Weekday): string =>
  t(`date.weekdays.${weekday}`);

export const weekdayShort = (weekday: Weekday): string =>
  t(`date.weekdaysShort.${weekday}`);

/** `6 января`, with the year when it is not this one. */
export function dateInWords(date: string): string {
  const [year, month, day] = date.split('-').map(Number);
  const monthName = t('date.monthsInDate', {returnObjects: true})[
    Number(month) - 1
  ];
  const thisYear = serverToday().startsWith(`${year}-`);
  return t(thisYear ? 'date.dayMonth' : 'date.dayMonthYear', {
    day,
    month: monthName,
    year,
  });
}

/** `сегодня`, `завтра`, or `пт, 8 января`. */
export function dayInWords(date: string): string {
  const ahead = daysBetween(serverToday(), date);
  if ((ahead === 0 || ahead === 1) && !isDateInDoubt()) {
    return t(ahead === 0 ? 'date.today' : 'date.tomorrow');
  }
  return `${weekdayShort(weekdayOf(date))}, ${dateInWords(date)}`;
}

export const dateOf = (moment: string): string => clubDate(Date.parse(moment));
export const timeOf = (moment: string): string => clubTime(Date.parse(moment));

export const dayAndTime = (moment: string): string =>
  `${dayInWords(dateOf(moment))}, ${timeOf(moment)}`;

export const dateAndTime = (moment: string): string =>
  `${dateInWords(dateOf(moment))}, ${timeOf(moment)}`;

export function hoursInWords(hours: DayHours): string {
  if (hours === 'closed') {
    return t('hours.closed');
  }
  return hours.open === '00:00' && hours.close === '24:00'
    ? t('hours.roundTheClock')
    : `${hours.open}–${hours.close}`;
}

/** Past midnight these are yesterday's hours, for as long as they run. */
export function hoursToday(times: OpeningTimes): string {
  const date = workingDate(times, serverNow());
  const hours = hoursInWords(hoursOn(times, date));
  return isDateInDoubt()
    ? `${weekdayName(weekdayOf(date))}: ${hours}`
    : t('hours.today', {hours});
}

/** Rounded up, so that nobody is told to come back too soon. */
export function waitInWords(seconds: number): string {
  const wait = seconds * SECOND;
  if (wait > 48 * HOUR) {
    return t('unit.days', {count: Math.ceil(wait / DAY)});
  }
  if (wait > 90 * MINUTE) {
    return t('longWait.hours', {count: Math.ceil(wait / HOUR)});
  }
  return seconds > 90
    ? t('unit.minutes', {count: Math.ceil(wait / MINUTE)})
    : t('unit.seconds', {count: seconds});
}
