import {SECOND} from '@boxing-club/contract/club-time';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Waiting} from '../../components/states';

const WEAK_SIGNAL_AFTER = 2 * SECOND;

/** What to say while an attempt is under way. */
export function useCheckingWords(sending: boolean): string {
  const {t} = useTranslation();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (sending) {
      const timer = setTimeout(() => setSlow(true), WEAK_SIGNAL_AFTER);
      return () => {
        clearTimeout(timer);
        setSlow(false);
      };
    }
  }, [sending]);
  return t(slow ? 'scanner.weakSignal' : 'scanner.sending');
}

/** "Checking" on a page with no camera. */
export function Checking(): ReactNode {
  return <Waiting label={useCheckingWords(true)} />;
}
