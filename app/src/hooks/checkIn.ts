// Sending an attempt. These are not mutations of the query cache, which would
// keep the scanned secret.
import type {SentOf} from '@boxing-club/contract/endpoints';
import type {Admission} from '@boxing-club/contract/subjects/door';
import {focusManager, useQueryClient} from '@tanstack/react-query';
import {callClub} from '../services/api';
import {answerOf, isAdmission, type DoorAnswer} from '../services/door';
import type {Deliver} from '../services/doorAttempt';
import {firstAnswer, type ResendLimits} from '../services/doorResends';
import {aheadOfReads} from '../services/reads';
import {setOffline} from '../store/connection';
import {rememberAttempt} from '../store/openAttempt';
import {showAdmission} from './history';

type CheckInCall = 'POST /checkins' | 'POST /checkins/manual';
type Asked<Call extends CheckInCall> = Omit<SentOf<Call, 'body'>, 'attemptId'>;

export type ManualCheckIn = Asked<'POST /checkins/manual'>;

/** An app that is out of sight draws no frames, and may be closed at any moment. */
const nextFrameDrawn = async (): Promise<void> =>
  focusManager.isFocused()
    ? new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)))
    : undefined;

/** Gives the answer first: all else that it changes would hold up its drawing. */
function deliver(
  call: (signal: AbortSignal) => Promise<Admission>,
  limits: ResendLimits,
  onAdmission?: (admission: Admission) => void,
): Promise<DoorAnswer | null> {
  return new Promise(resolve =>
    aheadOfReads(async () => {
      const answer = await firstAnswer(
        signal => answerOf(call(signal)),
        limits,
      );
      if (!answer && !limits.leaving.aborted) {
        setOffline(true);
      }
      resolve(answer);
      if (answer) {
        await nextFrameDrawn();
        if (isAdmission(answer)) {
          onAdmission?.(answer);
        }
      }
    }),
  );
}

export function useScanDelivery(): (scan: Asked<'POST /checkins'>) => Deliver {
  const queries = useQueryClient();
  return scan => (attempt, limits) => {
    const body = {...scan, attemptId: attempt.attemptId};
    rememberAttempt(attempt);
    return deliver(
      signal => callClub('POST /checkins', {body}, signal),
      limits,
      admission => showAdmission(queries, admission),
    );
  };
}

export const manualDelivery =
  (checkIn: ManualCheckIn): Deliver =>
  ({attemptId}, limits) => {
    const body = {...checkIn, attemptId};
    return deliver(
      signal => callClub('POST /checkins/manual', {body}, signal),
      limits,
    );
  };
