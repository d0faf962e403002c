import {RESCAN_GRACE} from '@boxing-club/contract/club-rules';
import {MINUTE} from '@boxing-club/contract/club-time';

/** Long enough to reach the desk through a queue. */
const LIVE_TIME = 3 * MINUTE;

/**
 * Only `live` is green. `late` is a rescan long after the check-in, as when one
 * account is handed round; `past` is a verdict that has been left open.
 */
export type AdmissionAge = 'live' | 'late' | 'past';

interface Moments {
  checkedInAt: number;
  /** When "already checked in" was answered; null for the admission itself. */
  rescannedAt: number | null;
  now: number;
}

export function admissionAge({
  checkedInAt,
  rescannedAt,
  now,
}: Moments): AdmissionAge {
  if (rescannedAt !== null && rescannedAt - checkedInAt > RESCAN_GRACE) {
    return 'late';
  }
  return now - (rescannedAt ?? checkedInAt) < LIVE_TIME ? 'live' : 'past';
}
