import {LANGUAGES} from '@boxing-club/contract/club-rules';
import {clubMoment} from '@boxing-club/contract/club-time';
import {expect, test} from 'vitest';
import {blanksOf} from './blanks';
import type {MessageFacts} from './messages/wording';
import {POSTER_TEXTS} from './poster';
import {SIGN_IN_SMS} from './sign-in';
import {wordMessage} from './texts';
import {TOPICS, type Topic} from './topics';

const FACTS: MessageFacts = {
  subject: 'SUBJECT',
  branch: 'BRANCH',
  moment: clubMoment('2031-06-02', '00:30'),
  sessions: 21,
  amountKzt: 35_000,
  weekdays: [1, 7],
  note: 'NOTE',
};
const factsIn = (text: string) =>
  text.match(/SUBJECT|BRANCH|NOTE|2031|00:30|21|35|undefined/g)?.sort();

test.each(Object.keys(TOPICS) as Topic[])(
  '%s is translated, with the same facts in both languages',
  topic => {
    const [russian, kazakh] = [
      wordMessage('ru', topic, FACTS, 0),
      wordMessage('kk', topic, FACTS, 0),
    ];
    expect(kazakh.title).not.toBe(russian.title);
    expect(kazakh.body).not.toBe(russian.body);
    expect(factsIn(kazakh.body)).toEqual(factsIn(russian.body));
    expect(factsIn(russian.body)).toContain('BRANCH');
  },
);

test.each([
  ['ru', '2 июня', '2 июня 2031', '21 занятие', 'пн, вс'],
  ['kk', '2 маусым', '2031 ж. 2 маусым', '21 сабақ', 'дс, жс'],
] as const)(
  'facts in %s are written as screens write them',
  (language, date, withYear, sessions, weekdays) => {
    expect(blanksOf(language, FACTS, FACTS.moment)).toMatchObject({
      date,
      sessions,
      weekdays,
      amount: '35\u00a0000\u00a0₸',
    });
    expect(blanksOf(language, FACTS, clubMoment('2030-12-31')).date).toBe(
      withYear,
    );
  },
);

test('the poster is translated', () => {
  for (const [key, russian] of Object.entries(POSTER_TEXTS.ru)) {
    expect(POSTER_TEXTS.kk[key]).toMatch(/[а-я]/);
    expect(POSTER_TEXTS.kk[key]).not.toBe(russian);
  }
});

test.each(LANGUAGES)(
  'the sign-in text in %s fits one Unicode SMS',
  language => {
    expect(SIGN_IN_SMS[language]('123456')).toMatch(/^123456\D{1,64}$/);
  },
);
