// What the door's tests share.
import {screen} from '@testing-library/react-native';
import {atMedeu} from './records/passes';
import {server} from './standIn';
import {advanceClock, openScanner, scan} from './wholeApp';

export const BRANCH_CODE = 'chk1|medeu|gym-secret';
export const CLUB_CODE = 'chk1|club|club-secret';

export async function verdictFor(answer) {
  server.answers['POST /checkins'] = answer;
  await openScanner();
  await scan(BRANCH_CODE);
}

/** The first calls get these answers, and all later ones the last. */
export const inTurn =
  (...answers) =>
  () =>
    answers.length > 1 ? answers.shift() : answers[0];

export const expectTexts = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

export const expectNoTexts = (...texts) =>
  texts.forEach(text => expect(screen.queryByText(text)).toBeNull());

/** As when the app is put away: the clock moves, and timers stand still. */
export async function skipTime(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
  await advanceClock();
}

export const sheetSettles = () => advanceClock(500);

/** In an hour, at Medeu, on the usual pass. */
export const heldBooking = (fields = {}) => ({
  id: 'booking',
  ...atMedeu,
  memberName: 'Әлия Сынақ',
  coachId: 'yerlan',
  coachName: 'Ерлан',
  startsAt: '2030-03-04T15:00:00.000Z',
  durationMin: 60,
  status: 'confirmed',
  passId: 'pass',
  unlimited: false,
  checkInId: null,
  sessionFate: null,
  ...fields,
});
