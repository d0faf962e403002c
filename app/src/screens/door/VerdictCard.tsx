import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Location from 'iconsax-react-native/dist/esm/Location';
import MessageQuestion from 'iconsax-react-native/dist/esm/MessageQuestion';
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
    case 'not_club_code':
      return (
        <ResultCard
          mood="bad"
          icon={ScanBarcode}
          title={t('verdict.not_club_code')}
          advice={t('verdict.notClubCodeAdvice')}
        />
      );
    case 'code_invalid':
      return (
        <ResultCard
          mood="bad"
          icon={ShieldCross}
          title={t('verdict.code_invalid')}
          advice={t('verdict.codeInvalidAdvice')}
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
          advice={t('verdict.wrongBranchAdvice', {branch: verdict.branch.name})}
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
    case 'unknown':
      return (
        <ResultCard
          mood="caution"
          icon={MessageQuestion}
          title={t('verdict.unknown')}
          advice={t('verdict.unknownAdvice')}
        />
      );
    case 'rate_limited':
      return (
        <ResultCard
          mood="caution"
          icon={Timer1}
          title={t('verdict.rate_limited')}
          advice={t('verdict.rateLimitedAdvice')}
        />
      );
    case 'rejected':
      return (
        <ResultCard
          mood="bad"
          icon={CloseCircle}
          title={t('verdict.rejected')}
          advice={failureInWords(verdict.error)}
        />
      );
  }
}
