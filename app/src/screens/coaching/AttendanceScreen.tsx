import {
  listTakesCheckIns,
  type Attendee,
  type TrainingKey,
} from '@boxing-club/contract/subjects/trainings';
import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import People from 'iconsax-react-native/dist/esm/People';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ButtonRow';
import {AddButton} from '../../components/AddButton';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {FailureNote} from '../../components/ErrorNote';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {ServerButton} from '../../components/ServerButton';
import {Empty, Loaded} from '../../components/states';
import {useAttendance, useMarkAbsence} from '../../hooks/trainings';
import type {OpenedWith} from '../../navigation/screenParams';
import {serverNow} from '../../store/serverClock';
import {dayAndTime, timeOf} from '../../text/dates';
import {
  capitalised,
  factLine,
  nameInWords,
  trainingName,
} from '../../text/phrases';
import {BookingAnswer} from './BookingAnswer';

interface RowProps {
  attendee: Attendee;
  training: TrainingKey;
  begun: boolean;
  onCheckIn: (() => void) | undefined;
}

function AttendeeRow({
  attendee,
  training,
  begun,
  onCheckIn,
}: RowProps): ReactNode {
  const {t} = useTranslation();
  const marking = useMarkAbsence();
  const {userId, checkedInAt, absent} = attendee;
  return (
    <Card>
      <ClubText kind="label">{nameInWords(attendee)}</ClubText>
      {checkedInAt && (
        <IconNote
          tone="good"
          icon={TickCircle}
          text={t('coaching.cameAt', {time: timeOf(checkedInAt)})}
        />
      )}
      {absent && (
        <IconNote tone="bad" icon={CloseCircle} text={t('coaching.absent')} />
      )}
      {!checkedInAt && !absent && (
        <IconNote icon={Clock} text={t('coaching.notYet')} />
      )}
      {!checkedInAt && (begun || onCheckIn) && (
        <ButtonRow>
          {onCheckIn && (
            <ServerButton small label={t('desk.checkIn')} onPress={onCheckIn} />
          )}
          {begun && (
            <ServerButton
              small
              look="outline"
              label={t(
                absent ? 'coaching.unmarkAbsent' : 'coaching.markAbsent',
              )}
              busy={marking.isPending}
              onPress={() =>
                marking.mutate({body: {...training, userId, absent: !absent}})
              }
            />
          )}
        </ButtonRow>
      )}
      <FailureNote error={marking.error} />
    </Card>
  );
}

export function AttendanceScreen({route}: OpenedWith<'Attendance'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const key = route.params;
  const read = useAttendance(key);
  const now = serverNow();
  return (
    <InnerPage
      title={read.data && trainingName(read.data.training)}
      refreshable>
      <Loaded read={read}>
        {({training, attendees}) => {
          const {id, startsAt, branchId, branchName, memberName, status} =
            training;
          const span = {...training, startsAt: Date.parse(startsAt)};
          const open = listTakesCheckIns(span, now);
          const begun = now >= span.startsAt;
          const from = {branchId, training: key};
          return (
            <>
              <ClubText tone="muted" centred>
                {factLine(capitalised(dayAndTime(startsAt)), branchName)}
              </ClubText>
              {status && (
                <Card>
                  <BookingAnswer
                    booking={{id, memberName: memberName ?? ''}}
                    status={status}
                    onDeclined={() => navigation.goBack()}
                  />
                  <FactRow
                    label={t('fact.status')}
                    value={t(`booking.status.${status}`)}
                  />
                </Card>
              )}
              {attendees.length === 0 && (
                <Empty icon={People} title={t('settings.rosterEmpty')} />
              )}
              {attendees.map(person => (
                <AttendeeRow
                  key={person.userId}
                  attendee={person}
                  training={key}
                  begun={begun}
                  onCheckIn={
                    open
                      ? () =>
                          navigation.navigate('ManualCheckIn', {
                            ...from,
                            person,
                          })
                      : undefined
                  }
                />
              ))}
              {!open && !begun && (
                <IconNote text={t('coaching.checkInLater')} />
              )}
              {open && key.kind === 'group' && (
                <AddButton
                  label={t('coaching.checkInOther')}
                  onPress={() => navigation.navigate('MemberSearch', from)}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </InnerPage>
  );
}
