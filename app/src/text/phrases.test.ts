// Starts as a phone does, on an engine with no plural rules, like Hermes.
delete Intl.PluralRules;
require('../../index');
const {chooseLanguage} = require('./language');
const {sessionsInWords, tenge} = require('./phrases');

jest.mock('../../global.css', () => ({}));

test.each([
  ['ru', ['1 занятие', '2 занятия', '5 занятий', '11 занятий', '21 занятие']],
  ['kk', ['1 сабақ', '2 сабақ', '5 сабақ', '11 сабақ', '21 сабақ']],
])('counts of sessions read right in %s', async (language, expected) => {
  await chooseLanguage(language);
  expect([1, 2, 5, 11, 21].map(sessionsInWords)).toEqual(expected);
});

test('prices are grouped by thousands', () => {
  expect(
    [500, 3500, 10_000_000].map(amount =>
      tenge(amount).replaceAll('\u00a0', ' '),
    ),
  ).toEqual(['500 ₸', '3 500 ₸', '10 000 000 ₸']);
});
