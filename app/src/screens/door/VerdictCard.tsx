import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Location from 'iconsax-react-native/dist/esm/Location';
import MessageQuestion from 'iconsax-react-native/dist/esm/MessageQuestion';
import RotateLeft from 'iconsax-react-native/dist/esm/RotateLeft';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import ShieldCross from 'iconsax-react-native/dist/esm/ShieldCross';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../components/Card';
import {ResultCard} from '../../components/ResultCard';
import {type Verdict} from '../../services/door';
import {dateOf, dayInWords, timeOf} from '../../text/dates';
import {failureInWords} from '../../text/failures';
import {AdmissionCard} from './AdmissionCard';
import {NoPassCard} from './NoPassCard';

/** The verdicts that carry no facts. */
const BARE = {
  code_invalid: {mood: 'bad', icon: ShieldCross},
  undone: {mood: 'bad', icon: RotateLeft},
  not_recorded: {mood: 'bad', icon: CloseCircle},
  unknown: {mood: 'caution', icon: MessageQuestion},
  rate_limited: {mood: 'caution', icon: Timer1},
  // Not green: the member has paid, but is not in yet.
  pass_ready: {mood: 'plain', icon: ScanBarcode},
} as const;

interface Props {
  verdict: Verdict;
  /** Words it for staff, who read about someone else. */
  context?: 'desk';
}

/** Each outcome has its own words and icon, so none rests on colour. */
export function VerdictCard({verdict, context}: Props): ReactNode {
  const {t} = useTranslation();
  switch (verdict.reason) {
    case 'admitted':
    case 'already_checked_in':
      return (
        <AdmissionCard
          admission={verdict}
          repeated={verdict.reason !== 'admitted'}
          context={context}
        />
      );
    case 'wrong_branch':
      return (
        <ResultCard
          mood="bad"
          icon={Location}
          title={t('verdict.wrong_branch', {
            context,
            branch: verdict.passBranch.name,
          })}
          advice={t(
            verdict.passBranch.active
              ? 'verdict.wrongBranchAdvice'
              : 'verdict.passBranchOff',
            {branch: verdict.branch.name},
          )}
        />
      );
    case 'no_valid_pass':
      return <NoPassCard refusal={verdict} context={context} />;
    case 'branch_closed': {
      const {opensAt, branch} = verdict;
      return (
        <ResultCard
          mood="bad"
          icon={Clock}
          title={t('verdict.branch_closed')}
          advice={
            opensAt
              ? t('verdict.opensAt', {
                  day: dayInWords(dateOf(opensAt)),
                  time: timeOf(opensAt),
                })
              : t('verdict.closedForNow')
          }>
          <FactRow label={t('fact.branch')} value={branch.name} />
        </ResultCard>
      );
    }
    case 'rejected':
      return (
        <ResultCard
          mood="bad"
          icon={CloseCircle}
          title={t('verdict.rejected')}
          advice={failureInWords(verdict.error)}
        />
      );
    default:
      return (
        <ResultCard
          {...BARE[verdict.reason]}
          title={t(`verdict.${verdict.reason}`)}
          advice={t(`verdict.advice.${verdict.reason}`, {context})}
        />
      );
  }
}
