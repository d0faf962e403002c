// Each input's rule, declared once for the app's forms and the server. A rule
// takes the clean value or the text that a person typed, and gives the clean one.
import * as z from 'zod';
import {MIN_SEARCH_DIGITS} from './club-rules';
import {DAY, WEEKDAYS, clubDate} from './club-time';
import type {Problem} from './problems';
import {
  digitsIn,
  readDate,
  readDecimal,
  readPhone,
  readSignInCode,
  readTime,
  readWholeNumber,
  tidy,
  type Reading,
} from './typed-input';

/** Check options that report a known problem. */
export const failsWith = (problem: Problem): {error: Problem} => ({
  error: problem,
});

const anyText = z.string(failsWith('required'));

function typed(
  read: (text: string) => Reading<string>,
): z.ZodType<string, string> {
  return anyText
    .trim()
    .min(1, failsWith('required'))
    .max(100, failsWith('too_long'))
    .transform((text, context) => {
      const reading = read(text);
      if ('problem' in reading) {
        context.addIssue({code: 'custom', message: reading.problem});
        return z.NEVER;
      }
      return reading.value;
    });
}

function numberField(
  read: (text: string) => number,
  accepts: (value: number) => boolean,
  problem: Problem,
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().max(100)], failsWith(problem))
    .transform(value => (typeof value === 'string' ? read(value) : value))
    .refine(accepts, failsWith(problem));
}

export const wholeNumber = (
  least: number,
  most: number,
  problem: Problem,
): z.ZodType<number, number | string> =>
  numberField(
    readWholeNumber,
    value => Number.isInteger(value) && value >= least && value <= most,
    problem,
  );

const degrees = (
  most: number,
  problem: Problem,
): z.ZodType<number, number | string> =>
  numberField(readDecimal, value => Math.abs(value) <= most, problem);

/** Free text. PostgreSQL cannot store NUL, so neither database is given one. */
export const textField = (most: number): z.ZodString =>
  anyText
    .trim()
    .normalize('NFC')
    .max(most, failsWith('too_long'))
    .refine(text => !text.includes('\0'), failsWith('invalid'));

/** Text that shows something: invisible characters alone are no answer. */
const requiredText = (most: number): z.ZodString =>
  textField(most).refine(text => tidy(text) !== '', failsWith('required'));

export const nameField = requiredText(80);
export const noteField = requiredText(500);
export const idField = textField(100).min(1, failsWith('required'));
export const phoneField = typed(readPhone);
export const signInCodeField = typed(readSignInCode);
export const dateField = typed(readDate);

/** Nobody this young trains: such a date is a slip, most often in the year. */
const LEAST_AGE = 3 * 365 * DAY;

export const birthDateField = dateField.refine(
  date => date >= '1900-01-01' && date <= clubDate(Date.now() - LEAST_AGE),
  failsWith('birth_date_range'),
);

export const phonePartField = textField(100)
  .transform(digitsIn)
  .refine(
    digits => digits.length >= MIN_SEARCH_DIGITS,
    failsWith('search_short'),
  );

export const closingTimeField = typed(readTime);
export const timeField = closingTimeField.refine(
  time => time !== '24:00',
  failsWith('time_format'),
);

export const weekdayField = z.literal(WEEKDAYS);
export const priceField = wholeNumber(1, 10_000_000, 'price_range');
export const sessionsField = wholeNumber(1, 10_000, 'sessions_range');
export const amountField = wholeNumber(0, 10_000_000, 'amount_range');
export const sessionsLeftField = wholeNumber(0, 10_000, 'sessions_left_range');
export const validDaysField = wholeNumber(1, 3660, 'days_range');
export const durationField = wholeNumber(5, 720, 'duration_range');
export const capacityField = wholeNumber(1, 1000, 'capacity_range');
export const latitudeField = degrees(90, 'latitude_range');
export const longitudeField = degrees(180, 'longitude_range');

export const idListField = z
  .array(idField)
  .max(100, failsWith('too_many'))
  .transform(ids => [...new Set(ids)]);

const openingField = z
  .object({open: timeField, close: closingTimeField})
  .refine(({open, close}) => open !== close, {
    ...failsWith('hours_equal'),
    path: ['close'],
  });

/** The times are read after the union, which would report a bad one against the whole day. */
const dayHoursField = z
  .union(
    [z.literal('closed'), z.object({open: z.string(), close: z.string()})],
    failsWith('required'),
  )
  .transform((day, context) => {
    if (day === 'closed') {
      return day;
    }
    const {data, error} = openingField.safeParse(day);
    error?.issues.forEach(({path, message}) =>
      context.addIssue({code: 'custom', path, message}),
    );
    return data ?? z.NEVER;
  });

export const hoursField = z.record(
  z.enum(WEEKDAYS.map(weekday => `${weekday}` as const)),
  dayHoursField,
);

export const activeField = z.boolean().optional();

export const attemptIdField = idField.optional();
