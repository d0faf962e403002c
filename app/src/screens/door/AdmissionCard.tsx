import {
  DAY,
  HOUR,
  MINUTE,
  clubTimeWithSeconds,
} from '@boxing-club/contract/club-time';
import type {Admission} from '@boxing-club/contract/subjects/door';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Verify from 'iconsax-react-native/dist/esm/Verify';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {IconNote} from '../../components/IconNote';
import {LargeFigure, ResultCard, type Mood} from '../../components/ResultCard';
import {useTickingNow} from '../../hooks/clock';
import {endsSoon} from '../../hooks/passes';
import {dateAndTime, dateInWords, timeOf} from '../../text/dates';
import {
  balanceInWords,
  factLine,
  sessionsInWords,
  trainingName,
} from '../../text/phrases';
import {admissionAge, type AdmissionAge} from './admissionAge';

const MOODS: Record<AdmissionAge, Mood> = {
  live: 'good',
  late: 'caution',
  past: 'plain',
};

/** The balance, and a clock that tells the live screen from a screenshot. */
function LiveFigures({
  pass,
  now,
}: Pick<Admission, 'pass'> & {now: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      {pass.sessionsLeft === null ? (
        <LargeFigure figure={t('pass.unlimited')} caption={pass.title} />
      ) : (
        <LargeFigure
          figure={String(pass.sessionsLeft)}
          caption={t('pass.leftCaption', {count: pass.sessionsLeft})}
        />
      )}
      <View
        role="timer"
        className="w-[152px] self-center rounded-full bg-lime py-1">
        <ClubText kind="clock" tone="night" centred>
          {clubTimeWithSeconds(now)}
        </ClubText>
      </View>
    </>
  );
}

/** In the one unit that keeps the figure short enough for large type. */
function TimeSince({passed}: {passed: number}): ReactNode {
  const {t} = useTranslation();
  const [unit, length] =
    passed < 100 * MINUTE
      ? (['minutes', MINUTE] as const)
      : passed < 2 * DAY
        ? (['hours', HOUR] as const)
        : (['days', DAY] as const);
  return (
    <LargeFigure
      figure={t(`verdict.ago.${unit}`, {value: Math.round(passed / length)})}
      caption={t('verdict.ago.caption')}
    />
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
  const now = useTickingNow();
  const [shownAt] = useState(now);
  const {checkIn, nextPass, memberName, training} = admission;
  const checkedInAt = Date.parse(checkIn.at);
  const rescannedAt = repeated ? shownAt : null;
  const age = admissionAge({checkedInAt, rescannedAt, now});
  const live = age === 'live';
  // A large 0 would send away someone who holds the next pass already.
  const handedOver = nextPass !== null && admission.pass.sessionsLeft === 0;
  const pass = handedOver ? nextPass : admission.pass;
  const time = timeOf(checkIn.at);

  return (
    <ResultCard
      mood={MOODS[age]}
      icon={live ? (repeated ? Verify : TickCircle) : Clock}
      title={
        repeated
          ? t('verdict.already_checked_in', {context})
          : t(live ? 'verdict.admitted' : 'verdict.admittedEarlier')
      }
      advice={
        repeated
          ? t(live ? 'verdict.alreadyAdvice' : 'verdict.earlierAdvice', {time})
          : undefined
      }
      spoken={factLine(memberName, checkIn.branchName, balanceInWords(pass))}>
      {/* With the club-wide code the gym is the member's own choice. */}
      <View>
        <ClubText kind="title" centred>
          {memberName}
        </ClubText>
        <ClubText kind="title" tone="price" centred>
          {checkIn.branchName}
        </ClubText>
      </View>
      {live ? (
        <LiveFigures pass={pass} now={now} />
      ) : (
        <TimeSince passed={now - checkedInAt} />
      )}
      <View className="gap-2">
        <FactRow label={t('fact.checkedIn')} value={dateAndTime(checkIn.at)} />
        {!live && (
          <FactRow
            label={t('fact.left')}
            value={sessionsInWords(pass.sessionsLeft)}
          />
        )}
        <FactRow
          label={t('fact.validUntil')}
          value={dateInWords(pass.endsAt)}
          tone={endsSoon(pass) && !nextPass ? 'caution' : 'ink'}
        />
        {training && (
          <FactRow
            label={trainingName(training)}
            value={factLine(timeOf(training.startsAt), training.coachName)}
          />
        )}
      </View>
      {nextPass && (
        <IconNote
          icon={Ticket}
          text={t(handedOver ? 'verdict.handedOver' : 'verdict.nextPass', {
            title: nextPass.title,
            balance: balanceInWords(nextPass),
          })}
        />
      )}
      {checkIn.bookingId && !repeated && (
        <ClubText kind="small" tone="muted" centred>
          {t('verdict.covered')}
        </ClubText>
      )}
    </ResultCard>
  );
}
