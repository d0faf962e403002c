import {LANGUAGES} from '@boxing-club/contract/club-rules';
import {clubMoment} from '@boxing-club/contract/club-time';
import {expect, test} from 'vitest';
import {POSTER_TEXTS} from './poster';
import {SIGN_IN_SMS} from './sign-in';
import {wordMessage} from './texts';
import {TOPICS, type Topic} from './topics';

const FACTS = {
  subject: 'SUBJECT',
  branch: 'BRANCH',
  moment: clubMoment('2031-06-02', '00:30'),
};
const factsIn = (text: string) =>
  text.match(/SUBJECT|BRANCH|02\.06\.2031|00:30|undefined/g)?.sort();

test.each(Object.keys(TOPICS) as Topic[])(
  '%s is translated, with the same facts in both languages',
  topic => {
    const [russian, kazakh] = [
      wordMessage('ru', topic, FACTS),
      wordMessage('kk', topic, FACTS),
    ];
    expect(kazakh.title).not.toBe(russian.title);
    expect(kazakh.body).not.toBe(russian.body);
    expect(factsIn(kazakh.body)).toEqual(factsIn(russian.body));
    expect(factsIn(russian.body)).toContain('BRANCH');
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
