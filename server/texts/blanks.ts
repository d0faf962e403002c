// A message's facts in words, written as the app's screens write them.
import type {Language} from '@boxing-club/contract/club-rules';
import {clubDate, clubTime} from '@boxing-club/contract/club-time';
import type {Blanks, MessageFacts} from './messages/wording';

interface Words {
  dayAndMonth: Intl.DateTimeFormat;
  withYear: (dayAndMonth: string, year: string) => string;
  weekday: Intl.DateTimeFormat;
  sessions: (count: number) => string;
  unlimited: string;
}

const calendarOf = (
  language: Language,
): Pick<Words, 'dayAndMonth' | 'weekday'> => ({
  dayAndMonth: new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
  }),
  weekday: new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    weekday: 'short',
  }),
});

const RUSSIAN_PLURALS = new Intl.PluralRules('ru');
const RUSSIAN_SESSIONS: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'занятие',
  few: 'занятия',
};

const WORDS: Record<Language, Words> = {
  ru: {
    ...calendarOf('ru'),
    withYear: (dayAndMonth, year) => `${dayAndMonth} ${year}`,
    sessions: count =>
      `${count} ${RUSSIAN_SESSIONS[RUSSIAN_PLURALS.select(count)] ?? 'занятий'}`,
    unlimited: 'безлимит',
  },
  kk: {
    ...calendarOf('kk'),
    withYear: (dayAndMonth, year) => `${year} ж. ${dayAndMonth}`,
    sessions: count => `${count} сабақ`,
    unlimited: 'шектеусіз',
  },
};

const TENGE = new Intl.NumberFormat('ru');

/** `4 февраля`, with the year when it is not this one. */
function dateInWords(words: Words, moment: number, now: number): string {
  const date = clubDate(moment);
  const year = date.slice(0, 4);
  const dayAndMonth = words.dayAndMonth.format(Date.parse(date));
  return clubDate(now).startsWith(year)
    ? dayAndMonth
    : words.withYear(dayAndMonth, year);
}

export function blanksOf(
  language: Language,
  facts: MessageFacts,
  now: number,
): Blanks {
  const words = WORDS[language];
  const {subject, branch, moment, sessions, amountKzt} = facts;
  const counted = sessions === undefined ? '' : words.sessions(sessions ?? 0);
  return {
    subject,
    branch,
    date: dateInWords(words, moment, now),
    time: clubTime(moment),
    sessions: sessions === null ? words.unlimited : counted,
    amount: amountKzt ? `${TENGE.format(amountKzt)}\u00a0₸` : '',
    weekdays: (facts.weekdays ?? [])
      // 1 January 2024 was a Monday.
      .map(weekday => words.weekday.format(Date.UTC(2024, 0, weekday)))
      .join(', '),
    note: facts.note ?? '',
  };
}
