import {expect, test} from 'vitest';
import {DIST} from '../testing/command';
import {posterOf} from './posters';

const HOST = 'club.example';
const code = (target: string, secret = 'secret') => ({
  target,
  payload: `chk1|${target}|${secret}`,
  branchName: 'Алатау',
});

test('a poster is drawn once, and again when its code changes or its drawing failed', async () => {
  await expect(posterOf(code('one'), HOST, 'no-such-folder')).rejects.toThrow();
  const first = await posterOf(code('one'), HOST, DIST);
  expect(first.toString('latin1', 0, 5)).toBe('%PDF-');
  expect(await posterOf(code('one'), HOST, DIST)).toBe(first);
  expect(await posterOf(code('one', 'rotated'), HOST, DIST)).not.toBe(first);
});

test('a thirteenth poster in line is refused before any is drawn', async () => {
  const asked = Array.from({length: 13}, (_, index) =>
    posterOf(code(`gym${index}`), HOST, DIST),
  );
  await expect(Promise.race(asked)).rejects.toMatchObject({
    reason: 'rate_limited',
  });
  await Promise.all(asked.slice(0, 12));
});
