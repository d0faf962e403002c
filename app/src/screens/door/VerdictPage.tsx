import {useEffect, type ReactNode} from 'react';
import {Page} from '../../components/Page';
import {useFollowedVerdict} from '../../hooks/verdicts';
import {isUnsettled} from '../../services/door';
import {forgetAttempt} from '../../store/openAttempt';
import type {DoorFlow, VerdictStep} from './doorFlow';
import {NextSteps} from './NextSteps';
import {RetryButton} from './RetryButton';
import {VerdictCard} from './VerdictCard';

export function VerdictPage({
  verdict: given,
  canResend,
  canChooseAgain,
  flow,
}: VerdictStep & {flow: DoorFlow}): ReactNode {
  const {verdict, lookUp} = useFollowedVerdict(given);
  const unsettled = isUnsettled(verdict);
  // The member has seen the outcome, so Home need not bring it up.
  useEffect(() => {
    if (!unsettled) {
      forgetAttempt();
    }
  }, [unsettled]);

  return (
    <Page
      actions={
        <>
          {unsettled && (
            <RetryButton
              verdict={verdict}
              onRetry={() => flow.retry() || lookUp()}
            />
          )}
          <NextSteps
            verdict={verdict}
            canResend={canResend}
            canChooseAgain={canChooseAgain}
            flow={flow}
          />
        </>
      }>
      <VerdictCard verdict={verdict} />
    </Page>
  );
}
