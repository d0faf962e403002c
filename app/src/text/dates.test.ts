import {WEEKDAYS} from '@boxing-club/contract/club-time';
import {setServerClock} from '../store/serverClock';
import {hoursToday, waitInWords} from './dates';
import {restoreLanguage} from './language';

beforeAll(restoreLanguage);

test.each([
  ['01:00', 'Сегодня: 18:00–02:00'],
  ['02:00', 'Сегодня: выходной'],
])('at %s after Saturday’s 18:00–02:00 the hours read “%s”', (time, words) => {
  const hours = {
    ...Object.fromEntries(WEEKDAYS.map(weekday => [weekday, 'closed'])),
    6: {open: '18:00', close: '02:00'},
  };
  setServerClock(Date.parse(`2030-03-10T${time}:00+05:00`));
  expect(hoursToday({hours, closedDates: []})).toBe(words);
});

test.each([
  [90, '90 с'],
  [91, '2 мин'],
  [5401, '2 ч'],
  [48 * 3600 + 1, '3 дня'],
])('a wait of %i seconds is “%s”', (seconds, words) => {
  expect(waitInWords(seconds)).toBe(words);
});
