import {render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {expectTexts} from '../../testing/atTheDoor';
import {server} from '../../testing/standIn';
import {advanceClock, launchSignedIn} from '../../testing/wholeApp';
import {useSignIn} from '../store/signIn';
import {StoredFirst} from './StoredFirst';

test('no call goes out until the stored pass has been drawn', async () => {
  await launchSignedIn();
  await advanceClock(2000);
  await screen.unmountAsync();
  useSignIn.setState({token: null});
  server.calls = [];
  const frames = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockReturnValue(0);
  render(<App />, {wrapper: StoredFirst});
  await advanceClock();
  expectTexts('занятий осталось');
  expect(server.calls.map(call => call.endpoint)).toEqual([]);

  const waiting = frames.mock.calls.map(([draw]) => draw);
  frames.mockRestore();
  waiting.forEach(draw => draw(0));
  await advanceClock();
  expect(server.sent('GET /me/pass')).toHaveLength(1);
});
