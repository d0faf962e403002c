import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';
import {useSecondsUntil} from '../../hooks/clock';
import {type Verdict} from '../../services/door';
import {waitInWords} from '../../text/dates';

interface Props {
  verdict: Verdict;
  onRetry: () => void;
}

/** Repeats the same attempt. It stays enabled offline: only trying can tell. */
export function RetryButton({verdict, onRetry}: Props): ReactNode {
  const {t} = useTranslation();
  const wait = useSecondsUntil('retryAt' in verdict ? verdict.retryAt : 0);
  return (
    <PillButton
      label={
        wait > 0
          ? t('verdict.retryIn', {wait: waitInWords(wait)})
          : t('common.retry')
      }
      disabled={wait > 0}
      onPress={onRetry}
    />
  );
}
