import {CLUB_WIDE, readDoorCode} from '@boxing-club/contract/door-code';

export const isClubWideCode = (text: string): boolean =>
  readDoorCode(text)?.target === CLUB_WIDE;

/** A gym's code needs no question, and a payment or Wi-Fi code is not ours. */
export const likeliestCode = (texts: string[]): string | undefined =>
  texts.find(text => readDoorCode(text) && !isClubWideCode(text)) ??
  texts.find(isClubWideCode) ??
  texts.find(Boolean);
