// Sending an attempt. These are not mutations of the query cache, which would
// keep the scanned secret.
import type {SentOf} from '@boxing-club/contract/endpoints';
import type {Admission} from '@boxing-club/contract/subjects/door';
import {useQueryClient} from '@tanstack/react-query';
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

const nextFrameDrawn = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

/** Gives the answer first: reading everything again would hold up its drawing. */
function deliver(
  call: (signal: AbortSignal) => Promise<Admission>,
  limits: ResendLimits,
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
      }
    }),
  );
}

export function useScanDelivery(): (scan: Asked<'POST /checkins'>) => Deliver {
  const queries = useQueryClient();
  return scan => async (attempt, limits) => {
    const body = {...scan, attemptId: attempt.attemptId};
    rememberAttempt(attempt);
    const answer = await deliver(
      signal => callClub('POST /checkins', {body}, signal),
      limits,
    );
    if (answer && isAdmission(answer)) {
      showAdmission(queries, answer);
    }
    return answer;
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
