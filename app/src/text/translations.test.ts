import {PROBLEMS} from '@boxing-club/contract/problems';
import {REASONS} from '@boxing-club/contract/refusals';
import {kk} from '../../translations/kk';
import {ru} from '../../translations/ru';

// That each key in the source exists in Russian is proven by the type checker.

const flat = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flat(value, `${path}${key}.`),
  );

/** Kazakh nouns keep one form after any number, so it has no plural keys. */
const blanksByKey = texts =>
  Object.fromEntries(
    flat(texts).map(([key, text]) => [
      key.replace(/_(one|few|many|other)$/, ''),
      (text.match(/{{\w+}}/g) ?? []).sort(),
    ]),
  );

test('both languages have the same keys, with the same blanks', () => {
  expect(blanksByKey(kk)).toEqual(blanksByKey(ru));
});

test('no text is empty', () => {
  expect([...flat(ru), ...flat(kk)].filter(([, text]) => !text.trim())).toEqual(
    [],
  );
});

test('each Russian plural has all its forms', () => {
  const keys = flat(ru).map(([key]) => key);
  const plurals = keys.filter(key => key.endsWith('_one'));
  expect(plurals.length).toBeGreaterThan(0);
  expect(keys).toEqual(
    expect.arrayContaining(
      plurals.flatMap(key =>
        ['_few', '_many'].map(form => key.replace('_one', form)),
      ),
    ),
  );
});

test("each of the server's reasons and problems has its words", () => {
  expect(Object.keys(ru.reason).sort()).toEqual(Object.keys(REASONS).sort());
  expect(Object.keys(ru.problem).sort()).toEqual(Object.keys(PROBLEMS).sort());
});
