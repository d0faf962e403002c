import {problemIn} from '@boxing-club/contract/problems';
import {t} from 'i18next';
import {CallFailed, refusalIn} from '../services/api';
import {waitInWords} from './dates';

export const problemInWords = (message: string | undefined): string =>
  t(`problem.${problemIn(message)}`);

/** Why a call failed, for the person who made it. */
export function failureInWords(error: unknown): string {
  const refusal = refusalIn(error);
  if (!refusal) {
    const offline = error instanceof CallFailed && error.unanswered;
    return t(offline ? 'failure.offline' : 'failure.unexpected');
  }
  if (refusal.problem) {
    return problemInWords(refusal.problem);
  }
  return t(`reason.${refusal.reason}`, {
    wait: waitInWords(refusal.retryAfterSec ?? 0),
    // A newer server may have reasons that this app does not know.
    defaultValue: t('failure.unexpected'),
  });
}
