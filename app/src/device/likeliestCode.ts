import {readDoorCode} from '@boxing-club/contract/door-code';

/** A door often has a payment or Wi-Fi code beside ours: ours wins. */
export const likeliestCode = (texts: string[]): string | undefined =>
  texts.find(readDoorCode) ?? texts.find(Boolean);
