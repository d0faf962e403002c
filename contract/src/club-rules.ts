// The club's numbers that both the server and the app need.
import {DAY, HOUR, MINUTE, shiftDate} from './club-time';
import type {IndividualBooking} from './subjects/bookings';
import type {Order} from './subjects/orders';

export const SIGN_IN_CODE_LENGTH = 6;
/** A second check-in at a branch within this time deducts nothing. */
export const REPEAT_WINDOW = 3 * HOUR;
/** A rescan later than this after the check-in is flagged: accounts get shared. */
export const RESCAN_GRACE = 15 * MINUTE;
export const MAX_GROUPS_PER_MEMBER = 3;
export const BOOKING_NOTICE = 2 * HOUR;
/** Bookings are taken for this many dates, today being the first. */
export const BOOKING_HORIZON_DAYS = 28;
export const MAX_OPEN_BOOKINGS = 12;
/** A booking covers a check-in from this long before its start, until its end. */
export const COVER_LEAD = 3 * HOUR;
export const FREE_CANCELLATION_NOTICE = 12 * HOUR;
export const CASH_ORDER_LIFE = 7 * DAY;
export const MOBILE_ORDER_LIFE = 30 * MINUTE;
export const PASS_ENDING_DAYS = 3;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_BRANCH_PHOTOS = 10;
/** The desk finds a member by at least this many digits of their number. */
export const MIN_SEARCH_DIGITS = 3;

/** A booking that is still to happen. */
export const OPEN_STATUSES: IndividualBooking['status'][] = [
  'requested',
  'confirmed',
];

/** An order that still waits for money. */
export const WAITING_STATUSES: Order['status'][] = [
  'awaiting_cash',
  'awaiting_mobile',
];

/** Two servers' clocks may differ by this much. A record dated further ahead was made by a wrong one. */
export const CLOCK_SLACK = MINUTE;

export const LANGUAGES = ['ru', 'kk'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Every API reply carries the server's clock here, in epoch milliseconds. */
export const CLOCK_HEADER = 'x-club-clock';

/** The last day of a pass that is paid for on `paidOn`. */
export const passEndDate = (paidOn: string, validDays: number): string =>
  shiftDate(paidOn, validDays - 1);

export const cancellationIsFree = (startsAt: number, now: number): boolean =>
  startsAt - now >= FREE_CANCELLATION_NOTICE;
