/**
 * What can be wrong with one field. Schemas report the key; the server sends
 * it with this English text, and the app shows its own translation.
 */
export const PROBLEMS = {
  invalid: 'this value is not accepted',
  required: 'a value is needed',
  too_long: 'this text is too long',
  too_many: 'there are too many items',
  phone_format: 'a phone number is +7 and ten digits',
  phone_foreign: 'a Kazakhstan number (+7 7xx) is needed',
  code_format: 'the code has six digits',
  search_short:
    'at least three digits of a number, or two letters of a name, are needed',
  date_format:
    'a date with its full year is needed, such as 17.05.1995 or 1995-05-17',
  birth_date_range: 'a date of birth lies between 1900 and three years ago',
  time_format: 'a time is needed, such as 07:00',
  hours_equal: 'opening and closing differ; round the clock is 00:00 to 24:00',
  price_range: 'a price is whole tenge, from 1 to 10,000,000',
  sessions_range: 'sessions are a whole number from 1 to 10,000, or null',
  days_range: 'validity is a whole number of days from 1 to 3,660',
  duration_range: 'a session lasts from 5 to 720 whole minutes',
  capacity_range: 'capacity is a whole number from 1 to 1,000',
  latitude_range: 'a latitude lies between -90 and 90',
  longitude_range: 'a longitude lies between -180 and 180',
  weekdays_empty: 'at least one weekday is needed',
  branches_empty: 'at least one branch is needed',
  slots_overlap: 'this slot overlaps another',
  unknown_id: 'nothing has this id',
  not_a_picture: 'the file is not a JPEG, PNG, WebP, GIF or AVIF picture',
  date_unreal: 'the calendar has no such date',
  amount_range: 'an amount is whole tenge, from 0 to 10,000,000',
  sessions_left_range: 'sessions left are a whole number from 0 to 10,000',
  coordinates_format:
    'a latitude and a longitude are needed, such as 43.2389, 76.8897',
  trial_unlimited: 'a trial has a number of sessions',
  already_saved: 'this attempt was saved already, with other values',
  date_past: 'this date has passed',
  end_date_range: 'an end date lies between today and ten years on',
  note_required: 'say why the terms differ',
  photo_heic: 'HEIC cannot be read; save the photo as JPEG',
  photo_pixels:
    'the picture has too many pixels; make it smaller or save it as an ordinary JPEG',
  roles_empty: 'at least one role is needed',
  at_range: 'a check-in is entered for an earlier time of today or yesterday',
  unchanged: 'nothing was changed',
} as const;

export type Problem = keyof typeof PROBLEMS;

/** A schema issue's message as a problem; zod's own wording is `invalid`. */
export const problemIn = (message: string | undefined): Problem =>
  message !== undefined && Object.keys(PROBLEMS).includes(message)
    ? (message as Problem)
    : 'invalid';
