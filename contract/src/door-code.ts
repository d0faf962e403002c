/** Stands in a code where a branch id would: the code is the club-wide one. */
export const CLUB_WIDE = 'club';

const FORMAT = 'chk1';

export interface DoorCode {
  /** A branch id, or `CLUB_WIDE`. */
  target: string;
  secret: string;
}

export const writeDoorCode = ({target, secret}: DoorCode): string =>
  [FORMAT, target, secret].join('|');

/** Null for any text that is not a club code. */
export function readDoorCode(text: string): DoorCode | null {
  const [format, target, secret, ...rest] = text
    .split('|')
    .map(field => field.trim());
  return format === FORMAT && target && secret && rest.length === 0
    ? {target, secret}
    : null;
}
