// The club's things in words.
import type {Group} from '@boxing-club/contract/subjects/groups';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import type {Product} from '@boxing-club/contract/subjects/products';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import {t} from 'i18next';
import {dateInWords, weekdayShort} from './dates';

/** Joins the facts of one line, leaving out those that are absent. */
export const factLine = (
  ...facts: (string | false | null | undefined)[]
): string => facts.filter(Boolean).join(' · ');

export const tenge = (amount: number): string =>
  `${String(amount).replace(/\B(?=(\d{3})+$)/g, '\u00a0')}\u00a0₸`;

export const unbrokenPhone = (phone: string): string =>
  spacedPhone(phone).replaceAll(' ', '\u00a0');

export const sessionsInWords = (sessions: number | null): string =>
  sessions === null
    ? t('pass.unlimited')
    : t('unit.sessions', {count: sessions});

export const termsInWords = ({
  sessions,
  validDays,
}: Pick<Product, 'sessions' | 'validDays'>): string =>
  factLine(sessionsInWords(sessions), t('unit.days', {count: validDays}));

export const balanceInWords = (pass: Pass): string =>
  factLine(
    sessionsInWords(pass.sessionsLeft),
    t('pass.until', {date: dateInWords(pass.endsAt)}),
  );

export const distanceInWords = (metres: number): string =>
  metres < 995
    ? t('unit.metres', {value: Math.round(metres / 10) * 10})
    : t('unit.kilometres', {
        value: (metres / 1000).toFixed(1).replace('.', ','),
      });

export const groupTimes = (
  group: Pick<Group, 'weekdays' | 'startTime' | 'durationMin'>,
): string =>
  factLine(
    group.weekdays.map(weekdayShort).join(', '),
    group.startTime,
    t('unit.minutes', {count: group.durationMin}),
  );

export const trainingName = ({audience}: Training): string =>
  audience ? t(`group.audience.${audience}`) : t('booking.title');

export const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** A deleted account has no name, and nor has one that never finished setup. */
export const nameInWords = ({memberName}: {memberName: string}): string =>
  memberName || t('common.noName');
