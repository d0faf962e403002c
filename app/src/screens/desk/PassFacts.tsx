import {passOn} from '@boxing-club/contract/pass-rules';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {serverToday} from '../../store/serverClock';
import {dateInWords} from '../../text/dates';
import {sessionsInWords} from '../../text/phrases';

interface Props {
  pass: Pass;
  /** Whose it is, or where it works. */
  heading?: string;
  children?: ReactNode;
}

export function PassFacts({pass, heading, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {status} = passOn(pass, serverToday());
  return (
    <Card>
      {heading && <ClubText kind="heading">{heading}</ClubText>}
      <FactRow
        label={pass.title}
        value={t(`pass.status.${status}`)}
        tone={status === 'active' ? 'good' : 'muted'}
      />
      <FactRow
        label={t('fact.left')}
        value={sessionsInWords(pass.sessionsLeft)}
      />
      <FactRow label={t('fact.validUntil')} value={dateInWords(pass.endsAt)} />
      {children}
    </Card>
  );
}
