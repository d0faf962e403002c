import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY} from './club-time';
import {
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
  [readDate, '29.02.2023', 'date_format'],
  [readDate, '05/17/1995', 'date_format'],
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
