import {HOUR} from '@boxing-club/contract/club-time';

/** A check-in belongs to a group's session that starts no further from it than this. */
export const GROUP_REACH = 3 * HOUR;
