import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readDoorCode, writeDoorCode} from './door-code';

test.each([
  '',
  'chk1',
  'chk1|a',
  'chk1||s',
  'chk1|a|',
  'chk1| |x',
  'chk1|\t\u00a0|x',
  'chk1|a|s|more',
  'CHK1|a|s',
  'chk2|a|s',
  'https://example.com/chk1|a|s',
])('"%s" is not a club code', text => expect(readDoorCode(text)).toBeNull());

test('any written code reads back, with space around it too', () => {
  const part = fc.stringMatching(/^[\w-]{1,40}$/);
  fc.assert(
    fc.property(
      part,
      part,
      fc.constantFrom('', ' ', '\r\n'),
      (target, secret, space) => {
        expect(
          readDoorCode(space + writeDoorCode({target, secret}) + space),
        ).toEqual({target, secret});
      },
    ),
    {seed: 1},
  );
});
