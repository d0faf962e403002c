import {clubTimeWithSeconds} from '@boxing-club/contract/club-time';
import type {Admission} from '@boxing-club/contract/subjects/door';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Verify from 'iconsax-react-native/dist/esm/Verify';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {LargeFigure, ResultCard} from '../../components/ResultCard';
import {useTickingNow} from '../../hooks/clock';
import {endsSoon} from '../../hooks/passes';
import {dateAndTime, dateInWords, timeOf} from '../../text/dates';
import {balanceInWords, factLine, trainingName} from '../../text/phrases';

/** Runs on the server's time, and tells the live screen from a screenshot. */
function LiveClock(): ReactNode {
  const now = useTickingNow();
  return (
    <View
      role="timer"
      className="w-[152px] self-center rounded-full bg-lime py-1">
      <ClubText kind="clock" tone="night" centred>
        {clubTimeWithSeconds(now)}
      </ClubText>
    </View>
  );
}

interface Props {
  admission: Admission;
  /** The check-in is an earlier one, and nothing was deducted now. */
  repeated: boolean;
  context?: 'desk';
}

export function AdmissionCard({
  admission,
  repeated,
  context,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {checkIn, pass, memberName, training} = admission;
  return (
    <ResultCard
      mood="good"
      icon={repeated ? Verify : TickCircle}
      title={
        repeated
          ? t('verdict.already_checked_in', {context})
          : t('verdict.admitted')
      }
      advice={
        repeated
          ? t('verdict.alreadyAdvice', {time: timeOf(checkIn.at)})
          : undefined
      }
      spoken={factLine(memberName, checkIn.branchName, balanceInWords(pass))}>
      <ClubText kind="title" centred>
        {memberName}
      </ClubText>
      {pass.sessionsLeft === null ? (
        <LargeFigure figure={t('pass.unlimited')} caption={pass.title} />
      ) : (
        <LargeFigure
          figure={String(pass.sessionsLeft)}
          caption={t('pass.leftCaption', {count: pass.sessionsLeft})}
        />
      )}
      <LiveClock />
      <View className="gap-2">
        <FactRow label={t('fact.branch')} value={checkIn.branchName} />
        <FactRow label={t('fact.checkedIn')} value={dateAndTime(checkIn.at)} />
        <FactRow
          label={t('fact.validUntil')}
          value={dateInWords(pass.endsAt)}
          tone={endsSoon(pass) ? 'caution' : 'ink'}
        />
        {training && (
          <FactRow
            label={trainingName(training)}
            value={factLine(timeOf(training.startsAt), training.coachName)}
          />
        )}
      </View>
      {checkIn.bookingId && !repeated && (
        <ClubText kind="small" tone="muted" centred>
          {t('verdict.covered')}
        </ClubText>
      )}
    </ResultCard>
  );
}
