import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AddButton} from '../../components/AddButton';
import {Card, LinkCard} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {ConfirmButton} from '../../components/ConfirmButton';
import {FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {
  useAcceptBooking,
  useCoachBookings,
  useDeclineBooking,
} from '../../hooks/bookings';
import {useBranchNames} from '../../hooks/branches';
import {useCoach} from '../../hooks/coaches';
import type {OpenedWith} from '../../navigation/screenParams';
import {dayAndTime, weekdayName} from '../../text/dates';
import {capitalised, factLine, nameInWords} from '../../text/phrases';

function BookingRow({booking}: {booking: IndividualBooking}): ReactNode {
  const {t} = useTranslation();
  const accepting = useAcceptBooking();
  const declining = useDeclineBooking();
  const {id, status, startsAt, branchName} = booking;
  return (
    <Card>
      <ClubText kind="label">{nameInWords(booking)}</ClubText>
      <ClubText kind="small" tone="muted">
        {factLine(
          capitalised(dayAndTime(startsAt)),
          branchName,
          t(`booking.status.${status}`),
        )}
      </ClubText>
      <View className="flex-row flex-wrap gap-2">
        {status === 'requested' && (
          <ServerButton
            small
            label={t('coaching.accept')}
            busy={accepting.isPending}
            onPress={() => accepting.mutate({id})}
          />
        )}
        <ConfirmButton
          small
          look="danger"
          label={t('coaching.decline')}
          question={{
            title: nameInWords(booking),
            warning: t('coaching.declineWarning'),
            confirmLabel: t('coaching.decline'),
            onConfirm: () => declining.mutateAsync({id}),
          }}
        />
      </View>
      <FailureNote error={accepting.error} />
    </Card>
  );
}

export function CoachSlotsScreen({route}: OpenedWith<'CoachSlots'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {coachId} = route.params;
  const bookings = useCoachBookings();
  const nameOf = useBranchNames();
  return (
    <InnerPage title={t('coaching.slotsTitle')} refreshable>
      <Section title={t('coaching.bookings')}>
        {bookings.data?.length === 0 && (
          <ClubText tone="muted">{t('coaching.noBookings')}</ClubText>
        )}
        <Loaded read={bookings}>
          {all =>
            all.map(booking => (
              <BookingRow key={booking.id} booking={booking} />
            ))
          }
        </Loaded>
      </Section>
      <Section title={t('coaching.slots')}>
        <Loaded read={useCoach(coachId)}>
          {({slots, branchIds}) => (
            <>
              <AddButton
                label={t('coaching.newSlot')}
                onPress={() =>
                  navigation.navigate('SlotEditor', {
                    coachId,
                    branchIds,
                    others: slots,
                  })
                }
              />
              {slots.map(slot => (
                <LinkCard
                  key={slot.id}
                  icon={Clock}
                  title={`${weekdayName(slot.weekday)}, ${slot.startTime}`}
                  lines={[
                    factLine(
                      nameOf(slot.branchId),
                      t('unit.minutes', {count: slot.durationMin}),
                    ),
                  ]}
                  onPress={() =>
                    navigation.navigate('SlotEditor', {
                      coachId,
                      branchIds,
                      slot,
                      others: slots.filter(other => other !== slot),
                    })
                  }
                />
              ))}
            </>
          )}
        </Loaded>
      </Section>
    </InnerPage>
  );
}
