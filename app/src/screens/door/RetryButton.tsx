import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';
import {useSecondsUntil} from '../../hooks/clock';
import {type Verdict} from '../../services/door';
import {waitInWords} from '../../text/dates';

interface Props {
  verdict: Verdict;
  /** Sends the same attempt again, or looks it up once it is too old for that. */
  onRetry: () => unknown;
}

/** It stays enabled offline: only trying can tell. */
export function RetryButton({verdict, onRetry}: Props): ReactNode {
  const {t} = useTranslation();
  const wait = useSecondsUntil('retryAt' in verdict ? verdict.retryAt : 0);
  const retrying = useMutation({mutationFn: async () => onRetry()});
  return (
    <PillButton
      label={
        wait > 0
          ? t('verdict.retryIn', {wait: waitInWords(wait)})
          : t('common.retry')
      }
      disabled={wait > 0}
      busy={retrying.isPending}
      onPress={retrying.mutate}
    />
  );
}
