import {StackActions, useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-native/dist/esm/People';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips} from '../../components/Chips';
import {ClubText} from '../../components/ClubText';
import {ErrorNote, FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {IconNote} from '../../components/IconNote';
import {ServerButton} from '../../components/ServerButton';
import {Empty, Loaded} from '../../components/states';
import {useRequestBooking} from '../../hooks/bookings';
import {useBranch} from '../../hooks/branches';
import {useFreeSlots} from '../../hooks/coaches';
import {useOfferReminders} from '../../hooks/notices';
import {type OpenedWith} from '../../navigation/screenParams';
import {refusalIn} from '../../services/api';
import {dateOf, dayInWords, timeOf} from '../../text/dates';
import {factLine} from '../../text/phrases';

function SlotChoice({
  coachId,
  branchId,
}: {
  coachId: string;
  branchId: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useFreeSlots(coachId, branchId);
  const requesting = useRequestBooking();
  const offerReminders = useOfferReminders();
  const [pickedDay, setDay] = useState<string>();
  const [pickedStart, setStart] = useState<string>();

  const days = [...new Set(read.data?.map(slot => dateOf(slot.startsAt)))];
  const day = days.find(each => each === pickedDay) ?? days[0];
  const slots = read.data?.filter(slot => dateOf(slot.startsAt) === day) ?? [];
  const startsAt = slots.find(slot => slot.startsAt === pickedStart)?.startsAt;
  const needsPass = refusalIn(requesting.error)?.reason === 'no_valid_pass';

  function request(): void {
    if (startsAt) {
      requesting.mutate(
        {body: {coachId, branchId, startsAt}},
        {
          onSuccess: ({id}) => {
            offerReminders();
            navigation.dispatch(
              StackActions.replace('Booking', {bookingId: id}),
            );
          },
        },
      );
    }
  }

  return (
    <>
      <Loaded read={read}>
        {() =>
          day ? (
            <>
              <Chips
                inRow
                label={t('fact.date')}
                options={days.map(value => ({value, label: dayInWords(value)}))}
                chosen={day}
                onPick={setDay}
              />
              <Chips
                label={t('fact.time')}
                options={slots.map(slot => ({
                  value: slot.startsAt,
                  label: factLine(
                    timeOf(slot.startsAt),
                    t('unit.minutes', {count: slot.durationMin}),
                  ),
                }))}
                chosen={startsAt}
                onPick={setStart}
              />
            </>
          ) : (
            <ClubText tone="muted">{t('booking.noSlots')}</ClubText>
          )
        }
      </Loaded>
      <View className="mt-auto gap-2">
        <IconNote text={t('booking.terms')} />
        {needsPass ? (
          <ErrorNote text={t('booking.needsPass')} />
        ) : (
          <FailureNote error={requesting.error} />
        )}
        <ServerButton
          label={t('booking.request')}
          disabled={!startsAt}
          busy={requesting.isPending}
          onPress={request}
        />
        {needsPass && (
          <ServerButton
            look="outline"
            label={t('buy.title')}
            onPress={() => navigation.navigate('Buy', {branchId})}
          />
        )}
      </View>
    </>
  );
}

export function BookTrainingScreen({
  route,
}: OpenedWith<'BookTraining'>): ReactNode {
  const {t} = useTranslation();
  const {branchId} = route.params;
  const read = useBranch(branchId);
  const [pickedCoach, setCoach] = useState(route.params.coachId);
  return (
    <InnerPage title={t('booking.title')}>
      <Loaded read={read}>
        {({name, coaches}) => {
          const coachId = pickedCoach ?? coaches[0]?.id;
          return coachId ? (
            <>
              <Chips
                label={factLine(t('fact.coach'), name)}
                options={coaches.map(coach => ({
                  value: coach.id,
                  label: coach.displayName,
                }))}
                chosen={coachId}
                onPick={setCoach}
              />
              <SlotChoice key={coachId} coachId={coachId} branchId={branchId} />
            </>
          ) : (
            <Empty icon={People} title={t('coach.none')} />
          );
        }}
      </Loaded>
    </InnerPage>
  );
}
