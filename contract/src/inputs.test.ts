import {expect, test} from 'vitest';
import {DAY, clubDate} from './club-time';
import {StaffInput} from './subjects/staff';
import {SlotsInput} from './subjects/trainings';
import {ProfileInput} from './subjects/users';

const problemsOf = (schema, value) =>
  schema
    .safeParse(value)
    .error?.issues.map(({path, message}) => `${path.join('.')} ${message}`) ??
  [];
const slot = (weekday, startTime, branchId = 'a') => ({
  weekday,
  startTime,
  branchId,
  durationMin: 60,
});

test.each([
  ['back to back', [slot(1, '10:00'), slot(1, '11:00')], []],
  ['at two branches', [slot(1, '10:00'), slot(1, '10:00', 'b')], []],
  [
    'a minute into each other',
    [slot(1, '10:59'), slot(1, '10:00')],
    ['slots.1.startTime slots_overlap'],
  ],
  [
    "across Sunday's midnight",
    [slot(7, '23:30'), slot(1, '00:00')],
    ['slots.1.startTime slots_overlap'],
  ],
  [
    'with a time that is none',
    [slot(1, 'noon'), slot(1, '10:00')],
    ['slots.0.startTime time_format'],
  ],
])('slots %s', (_name, slots, problems) => {
  expect(problemsOf(SlotsInput, {slots})).toEqual(problems);
});

test.each([
  ['birthDate', clubDate(Date.now()), 'birth_date_range'],
  ['birthDate', clubDate(Date.now() - 300 * DAY), 'birth_date_range'],
  ['birthDate', '31.02.1999', 'date_unreal'],
  ['birthDate', '17.05.99', 'date_format'],
  ['firstName', '\u00ad\u200b \u3164', 'required'],
])('a profile with %s %j', (field, value, problem) => {
  expect(problemsOf(ProfileInput.partial(), {[field]: value})).toEqual([
    `${field} ${problem}`,
  ]);
});

test('a birth date lies in the past, and a branch admin has a branch', () => {
  const profile = {
    firstName: 'А',
    lastName: 'Б',
    gender: 'f',
    birthDate: '01.01.2999',
  };
  expect(problemsOf(ProfileInput, profile)).toEqual([
    'birthDate birth_date_range',
  ]);
  const staff = {
    phone: '7011234567',
    roles: ['branch_admin'],
    staffBranchIds: [],
  };
  expect(problemsOf(StaffInput, staff)).toEqual([
    'staffBranchIds branches_empty',
  ]);
});
