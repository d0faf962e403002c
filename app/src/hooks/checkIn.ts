import type {SentOf} from '@boxing-club/contract/endpoints';
import {useQueryClient} from '@tanstack/react-query';
import {callClub} from '../services/api';
import {isAdmission, verdictOf, type Verdict} from '../services/door';
import {showAdmission} from './history';

// Not mutations of the query cache: that would keep the scanned secret.

export function useSendScan(): (
  scan: SentOf<'POST /checkins', 'body'>,
) => Promise<Verdict> {
  const queries = useQueryClient();
  return async body => {
    // Android runs five calls to a host at once, and on a weak signal stalled
    // reads would fill them. They are all asked again after the verdict.
    void queries.cancelQueries();
    const verdict = await verdictOf(callClub('POST /checkins', {body}));
    if (isAdmission(verdict)) {
      showAdmission(queries, verdict);
    }
    void queries.invalidateQueries();
    return verdict;
  };
}

export function useSendManualCheckIn(): (
  attempt: SentOf<'POST /checkins/manual', 'body'>,
) => Promise<Verdict> {
  const queries = useQueryClient();
  return async body => {
    const verdict = await verdictOf(callClub('POST /checkins/manual', {body}));
    void queries.invalidateQueries();
    return verdict;
  };
}
