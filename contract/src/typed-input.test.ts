import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY} from './club-time';
import {
  readCoordinates,
  readDate,
  readDecimal,
  readPhone,
  readSignInCode,
  readTime,
  readWholeNumber,
  spacedPhone,
} from './typed-input';

const SEEDED = {seed: 77, numRuns: 500};
const outcome = reading => reading.value ?? reading.problem;

test.each([
  [readPhone, '8 701 123 45 67', '+77011234567'],
  [readPhone, '\u202a+7 (701) 123\u201145\u201167\u202c', '+77011234567'],
  [readPhone, '7011234567', '+77011234567'],
  [readPhone, '+7 916 123 45 67', 'phone_foreign'],
  [readPhone, '+996 555 123456', 'phone_foreign'],
  [readPhone, '+7 701 123 45 6', 'phone_format'],
  [readPhone, '+7 701 123 45 678', 'phone_format'],
  [readSignInCode, '123 456', '123456'],
  [readSignInCode, '12345', 'code_format'],
  [readDate, '17051995', '1995-05-17'],
  [readDate, '29.02.2024', '2024-02-29'],
  [readDate, '29.02.2023', 'date_unreal'],
  [readDate, '31.02.1999', 'date_unreal'],
  [readDate, '05/17/1995', 'date_unreal'],
  [readDate, '17.05.95', 'date_format'],
  [readDate, '', 'date_format'],
  [readTime, '7', '07:00'],
  [readTime, '7:00', '07:00'],
  [readTime, '07.30', '07:30'],
  [readTime, '730', '07:30'],
  [readTime, '24:00', '24:00'],
  [readTime, '24:01', 'time_format'],
  [readTime, '7:60', 'time_format'],
])('%#: "$1" reads as $2', (read, text, expected) => {
  expect(outcome(read(text))).toBe(expected);
});

test.each([
  [readWholeNumber, '24 000,00 ₸', 24_000],
  [readWholeNumber, '24.000', 24_000],
  [readWholeNumber, '24,5', NaN],
  [readWholeNumber, '-5', NaN],
  [readWholeNumber, '1e3', NaN],
  [readWholeNumber, '', NaN],
  [readDecimal, '43,24', 43.24],
  [readDecimal, '\u221276.9', -76.9],
  [readDecimal, '', NaN],
])('%#: "$1" reads as the number $2', (read, text, expected) => {
  expect(read(text)).toBe(expected);
});

test('no invisible character changes a number', () => {
  const softHyphen = 0xad;
  const others = [0x0, 0x7f, 0x34f, 0x61c, 0x180e, 0x3164, 0xfe0f, 0xe0020];
  for (const code of [softHyphen, ...others]) {
    const unseen = String.fromCodePoint(code);
    expect(readPhone(`${unseen}8 701 123${unseen}45 67`)).toEqual({
      value: '+77011234567',
    });
    expect(readWholeNumber(`24${unseen}000`)).toBe(24_000);
  }
});

test.each([
  '43.2389, 76.8897',
  '43.2389,76.8897',
  '43,2389 76,8897',
  '43,2389, 76,8897',
  '43,2389,76,8897',
  '(43.2389; 76.8897)',
  '43.2389° N, 76.8897° E',
  '43,2389° С, 76,8897° В',
  '43°14\'20.04"N 76°53\'22.92"E',
  '43°14′20.04″N, 76°53′22.92″E',
])('the place %s', text => {
  expect(readCoordinates(text)).toEqual({value: {lat: 43.2389, lng: 76.8897}});
});

test.each([
  ['-33.9 −70.6', {lat: -33.9, lng: -70.6}],
  ['33.9°S 70.6°W', {lat: -33.9, lng: -70.6}],
  ['43, 76', {lat: 43, lng: 76}],
  ['43.2389', 'coordinates_format'],
  ['43,23', 'coordinates_format'],
  ['Абая 10, 5', 'coordinates_format'],
  ['91.5, 76.8', 'latitude_range'],
  ['43.2, 181.5', 'longitude_range'],
])('the place %s reads as %o', (text, expected) => {
  expect(outcome(readCoordinates(text))).toEqual(expected);
});

test('any Kazakhstan number reads the same with any prefix', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^7\d{9}$/),
      fc.constantFrom('', '8', '7', '+7', '+7 '),
      (national, prefix) => {
        expect(readPhone(prefix + national)).toEqual({value: `+7${national}`});
        expect(readPhone(spacedPhone(`+7${national}`))).toEqual({
          value: `+7${national}`,
        });
      },
    ),
    SEEDED,
  );
});

test('any date and price read back from the ways people write them', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -25_000, max: 20_000}),
      fc.integer({min: 1, max: 10_000_000}),
      (days, price) => {
        const date = new Date(days * DAY).toISOString().slice(0, 10);
        const parts = date.split('-').reverse();
        for (const typed of [
          date,
          parts.join('.'),
          parts.map(Number).join('/'),
        ]) {
          expect(readDate(typed)).toEqual({value: date});
        }
        for (const locale of ['ru', 'en', 'de']) {
          expect(readWholeNumber(price.toLocaleString(locale))).toBe(price);
        }
      },
    ),
    SEEDED,
  );
});
