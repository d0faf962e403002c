import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton';
import {LinkCard} from '../../components/Card';
import {InnerPage} from '../../components/InnerPage';
import {Section} from '../../components/Section';
import {Loaded} from '../../components/states';
import {useCoachBookings} from '../../hooks/bookings';
import {useBranchNames} from '../../hooks/branches';
import {useCoach} from '../../hooks/coaches';
import type {OpenedWith} from '../../navigation/screenParams';
import {weekdayName} from '../../text/dates';
import {factLine} from '../../text/phrases';
import {BookingRows} from './BookingRows';

export function CoachSlotsScreen({route}: OpenedWith<'CoachSlots'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {coachId} = route.params;
  const bookings = useCoachBookings();
  const nameOf = useBranchNames();
  return (
    <InnerPage title={t('coaching.slotsTitle')} refreshable>
      <Section title={t('coaching.bookings')}>
        <Loaded read={bookings}>{open => <BookingRows open={open} />}</Loaded>
      </Section>
      <Section title={t('coaching.slots')}>
        <Loaded read={useCoach(coachId)}>
          {({slots}) => (
            <>
              <AddButton
                label={t('coaching.newSlot')}
                onPress={() => navigation.navigate('SlotEditor', {coachId})}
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
                    slot.hindrance && t(`coaching.hindrance.${slot.hindrance}`),
                  ]}
                  onPress={() =>
                    navigation.navigate('SlotEditor', {
                      coachId,
                      slotId: slot.id,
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
