// Readers for values as people type or paste them. None needs zod, so the
// sign-in screen can use them without loading it.
import {SIGN_IN_CODE_LENGTH} from './club-rules';
import type {Problem} from './problems';

export type Reading<Value> = {value: Value} | {problem: Problem};

// Pasted text brings direction marks, soft hyphens and the like. These are
// Unicode's own classes of what is not drawn, less the white space among them.
const INVISIBLE = /(?![\t-\r])[\p{Default_Ignorable_Code_Point}\p{Cf}\p{Cc}]/gu;
const SEPARATORS = /[\s().\-\u2010-\u2015\u2212]/g;

/** What a person sees of a text, with each character in its plain form. */
export const tidy = (text: string): string =>
  text.replace(INVISIBLE, '').normalize('NFKC').trim();

const compact = (text: string): string => tidy(text).replace(SEPARATORS, '');

export function readPhone(text: string): Reading<string> {
  const typed = compact(text);
  const national = /^(?:\+7|007|7|8)?(\d{10})$/.exec(typed)?.[1];
  if (national?.startsWith('7')) {
    return {value: `+7${national}`};
  }
  const isForeign = /^(?:(?:\+7|7|8)?9\d{9}|\+[1-689]\d{7,14})$/.test(typed);
  return {problem: isForeign ? 'phone_foreign' : 'phone_format'};
}

/** `+77011234567` as `+7 701 123 45 67`. */
export const spacedPhone = (phone: string): string =>
  phone.replace(/^(\+7)(\d{3})(\d{3})(\d{2})(\d{2})$/, '$1 $2 $3 $4 $5');

export function readSignInCode(text: string): Reading<string> {
  const code = compact(text);
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code)
    ? {value: code}
    : {problem: 'code_format'};
}

export const digitsIn = (text: string): string => tidy(text).replace(/\D/g, '');

const twoDigits = (part: string): string => part.padStart(2, '0');

/** Day first, as in Kazakhstan, or year first. A two-digit year is refused. */
export function readDate(text: string): Reading<string> {
  const typed = tidy(text).replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1.$2.$3');
  const parts = /^(\d+)[\s.,/-]+(\d\d?)[\s.,/-]+(\d+)\.?$/.exec(typed);
  const [, first = '', month = '', last = ''] = parts ?? [];
  const [year, day] = first.length === 4 ? [first, last] : [last, first];
  const date = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!/^\d{4}-\d\d-\d\d$/.test(date)) {
    return {problem: 'date_format'};
  }
  const moment = Date.parse(`${date}T00:00:00Z`);
  return !Number.isNaN(moment) &&
    new Date(moment).toISOString().slice(0, 10) === date
    ? {value: date}
    : {problem: 'date_unreal'};
}

/** `7`, `7:00`, `07.00` or `0700`, up to `24:00`. */
export function readTime(text: string): Reading<string> {
  const parts = /^(\d\d?)(?:[\s:.,-]*([0-5]\d))?$/.exec(tidy(text));
  const time = `${twoDigits(parts?.[1] ?? '')}:${parts?.[2] ?? '00'}`;
  return parts && time <= '24:00' ? {value: time} : {problem: 'time_format'};
}

/**
 * `24000`, `24 000`, `24.000`, `24,000` or `24 000,00 ₸`; NaN otherwise. Tenge
 * has two decimals at most, so three digits after a mark are thousands.
 */
export function readWholeNumber(text: string): number {
  const parts =
    /^(\d+|[1-9]\d{0,2}(?:[\s.,']\d{3})+)(?:[.,]00?)?\s*(?:₸|тг\.?|тенге|теңге|kzt)?$/i.exec(
      tidy(text),
    );
  return parts?.[1] ? Number(digitsIn(parts[1])) : NaN;
}

/** `43.24` or `43,24`; NaN otherwise. */
export function readDecimal(text: string): number {
  const typed = tidy(text).replace(',', '.').replace('\u2212', '-');
  return /^-?\d+(?:\.\d+)?$/.test(typed) ? Number(typed) : NaN;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`([-\u2212]?)(${DECIMAL})(?:°\s*(?:(\d+)['′]\s*(?:(${DECIMAL})(?:"|′′|''))?)?)?\s*([NSEWСЮВЗ]?)`;
const ANGLE_PAIR = new RegExp(
  String.raw`^\(?${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\)?$`,
  'i',
);

function angleOf(parts: Array<string | undefined>): number {
  const [minus, degrees = '', minutes = '0', seconds = '0', side = ''] = parts;
  const size =
    readDecimal(degrees) + Number(minutes) / 60 + readDecimal(seconds) / 3600;
  const sign = minus || /[SWЮЗ]/i.test(side) ? -1 : 1;
  return sign * Number(size.toFixed(7));
}

/** A place as maps copy it: `43.2389, 76.8897`, `43,2389 76,8897` or `43°14'20"N 76°53'23"E`. */
export function readCoordinates(text: string): Reading<Coordinates> {
  const typed = tidy(text);
  const parts = ANGLE_PAIR.exec(typed);
  // `43,23` is one number with a decimal comma, not two.
  if (!parts || !Number.isNaN(readDecimal(typed))) {
    return {problem: 'coordinates_format'};
  }
  const [lat, lng] = [angleOf(parts.slice(1, 6)), angleOf(parts.slice(6))];
  if (Math.abs(lat) > 90) {
    return {problem: 'latitude_range'};
  }
  return Math.abs(lng) > 180
    ? {problem: 'longitude_range'}
    : {value: {lat, lng}};
}
