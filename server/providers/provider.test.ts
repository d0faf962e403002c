import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {Unanswered, askProvider} from './provider';

test.each([
  ['says nothing', () => {}],
  ['stops halfway through its reply', response => response.write('half')],
])('a provider that %s is given up on', async (_name, answer) => {
  const provider = createServer((_request, response) => answer(response));
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => provider.close().closeAllConnections());
  const {port} = provider.address() as AddressInfo;
  const error = await askProvider(
    `http://127.0.0.1:${port}/?password=secret`,
    {},
    300,
  ).catch(thrown => thrown);
  expect(error).toBeInstanceOf(Unanswered);
  expect(error.message).toBe('no answer (TimeoutError)');
});
