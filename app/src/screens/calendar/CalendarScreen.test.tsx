import {screen} from '@testing-library/react-native';
import {server} from '../../../testing/standIn';
import {button, launchSignedIn, tap} from '../../../testing/wholeApp';

test('marks days in club time, lists a tapped day, and turns the month', async () => {
  const lateNight = {
    kind: 'individual',
    id: 'b',
    branchId: 'medeu',
    branchName: 'Медеу',
    coachName: 'Ерлан',
    startsAt: '2030-03-05T19:30:00.000Z',
    durationMin: 60,
    audience: null,
    status: 'confirmed',
  };
  server.answers['GET /me/calendar'] = ({query}) =>
    query.month === '2030-03'
      ? {trainings: [lateNight], attendedDates: ['2030-03-01']}
      : {trainings: [], attendedDates: []};
  await launchSignedIn();
  await tap('Календарь', 'tab');
  expect(button('1 марта · Посещение')).toBeOnTheScreen();
  await tap('6 марта · Индивидуально');
  expect(screen.getByText('Ср, 6 марта, 00:30')).toBeOnTheScreen();

  await tap('Предыдущий месяц');
  expect(screen.getByText('Февраль 2030')).toBeOnTheScreen();
  expect(button('28 февраля')).toBeOnTheScreen();
  expect(server.sent('GET /me/calendar').at(-1).query).toEqual({
    month: '2030-02',
  });
});
