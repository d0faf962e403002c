import {shiftDate} from '@boxing-club/contract/club-time';
import {useNavigation} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkCard} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {RoundButton} from '../../components/RoundButton';
import {TabPage} from '../../components/TabPage';
import {TrainingBadge} from '../../components/TrainingCard';
import {Empty, Loaded} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useCoachBookings} from '../../hooks/bookings';
import {useChosenDay} from '../../hooks/chosenDay';
import {useCoachTrainings} from '../../hooks/trainings';
import {dayInWords, timeOf} from '../../text/dates';
import {capitalised, factLine, trainingName} from '../../text/phrases';

export function CoachDayScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {coachId} = useMe();
  const [date, setDate] = useChosenDay();
  const read = useCoachTrainings(date);
  const requests =
    useCoachBookings().data?.filter(({status}) => status === 'requested')
      .length ?? 0;
  return (
    <TabPage>
      {coachId && (
        <LinkCard
          icon={Clock}
          title={t('coaching.slotsTitle')}
          lines={[requests > 0 && t('coaching.requestCount', {requests})]}
          onPress={() => navigation.navigate('CoachSlots', {coachId})}
        />
      )}
      <View className="flex-row items-center gap-2">
        <RoundButton
          look="outline"
          icon={ArrowLeft2}
          label={t('coaching.earlier')}
          onPress={() => setDate(shiftDate(date, -1))}
        />
        <ClubText kind="heading" role="heading" centred className="flex-1">
          {capitalised(dayInWords(date))}
        </ClubText>
        <RoundButton
          look="outline"
          icon={ArrowRight2}
          label={t('coaching.later')}
          onPress={() => setDate(shiftDate(date, 1))}
        />
      </View>
      <Loaded read={read}>
        {trainings =>
          trainings.length === 0 ? (
            <Empty icon={Calendar} title={t('calendar.nothing')} />
          ) : (
            trainings.map(training => {
              const {
                kind,
                id,
                startsAt,
                branchName,
                memberName,
                status,
                arrived,
                expected,
              } = training;
              return (
                <LinkCard
                  key={id}
                  lead={<TrainingBadge kind={kind} />}
                  title={factLine(timeOf(startsAt), branchName)}
                  lines={[
                    factLine(trainingName(training), memberName),
                    status
                      ? t(`booking.status.${status}`)
                      : t('coaching.arrived', {arrived, expected}),
                  ]}
                  onPress={() =>
                    navigation.navigate('Attendance', {kind, id, date})
                  }
                />
              );
            })
          )
        }
      </Loaded>
    </TabPage>
  );
}
