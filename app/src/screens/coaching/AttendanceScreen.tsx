import type {
  Attendee,
  TrainingKey,
} from '@boxing-club/contract/subjects/trainings';
import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import People from 'iconsax-react-native/dist/esm/People';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AddButton} from '../../components/AddButton';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {FailureNote} from '../../components/ErrorNote';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {ServerButton} from '../../components/ServerButton';
import {Empty, Loaded} from '../../components/states';
import {useAttendance, useMarkAbsence} from '../../hooks/trainings';
import type {OpenedWith} from '../../navigation/screenParams';
import {serverToday} from '../../store/serverClock';
import {dayAndTime, timeOf} from '../../text/dates';
import {
  capitalised,
  factLine,
  nameInWords,
  trainingName,
} from '../../text/phrases';

interface RowProps {
  attendee: Attendee;
  session: TrainingKey;
  onCheckIn: (() => void) | undefined;
}

function AttendeeRow({attendee, session, onCheckIn}: RowProps): ReactNode {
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
      <View className="flex-row flex-wrap gap-2">
        {!checkedInAt && onCheckIn && (
          <ServerButton small label={t('desk.checkIn')} onPress={onCheckIn} />
        )}
        <ServerButton
          small
          look="outline"
          label={t(absent ? 'coaching.unmarkAbsent' : 'coaching.markAbsent')}
          busy={marking.isPending}
          onPress={() =>
            marking.mutate({body: {...session, userId, absent: !absent}})
          }
        />
      </View>
      <FailureNote error={marking.error} />
    </Card>
  );
}

export function AttendanceScreen({route}: OpenedWith<'Attendance'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = route.params;
  const read = useAttendance(session);
  // A check-in happens now, so it belongs on today's lists alone.
  const isToday = session.date === serverToday();
  return (
    <InnerPage
      title={read.data && trainingName(read.data.training)}
      refreshable>
      <Loaded read={read}>
        {({training: {startsAt, branchId, branchName}, attendees}) => (
          <>
            <ClubText tone="muted" centred>
              {factLine(capitalised(dayAndTime(startsAt)), branchName)}
            </ClubText>
            {attendees.length === 0 && (
              <Empty icon={People} title={t('settings.rosterEmpty')} />
            )}
            {attendees.map(person => (
              <AttendeeRow
                key={person.userId}
                attendee={person}
                session={session}
                onCheckIn={
                  isToday
                    ? () =>
                        navigation.navigate('ManualCheckIn', {branchId, person})
                    : undefined
                }
              />
            ))}
            {isToday && (
              <AddButton
                label={t('coaching.checkInOther')}
                onPress={() => navigation.navigate('MemberSearch', {branchId})}
              />
            )}
          </>
        )}
      </Loaded>
    </InnerPage>
  );
}
