import {StackActions, useNavigation} from '@react-navigation/native';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import People from 'iconsax-react-native/dist/esm/People';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../components/Chips';
import {ErrorNote, FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {ServerButton} from '../../components/ServerButton';
import {Empty, Loaded} from '../../components/states';
import {useBookingRequest} from '../../hooks/bookings';
import {useBranch} from '../../hooks/branches';
import {useOfferReminders} from '../../hooks/notices';
import {type OpenedWith} from '../../navigation/screenParams';
import {refusalIn} from '../../services/api';
import {dayAndTime} from '../../text/dates';
import {factLine} from '../../text/phrases';
import {SlotChoice} from './SlotChoice';

export function BookTrainingScreen({
  route,
}: OpenedWith<'BookTraining'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {branchId} = route.params;
  const read = useBranch(branchId);
  const {send, busy, error, unsettled, bookingId} = useBookingRequest();
  const offerReminders = useOfferReminders();
  const [pickedCoach, setCoach] = useState(route.params.coachId);

  useEffect(() => {
    if (bookingId) {
      offerReminders();
      navigation.dispatch(StackActions.replace('Booking', {bookingId}));
    }
  }, [bookingId, navigation, offerReminders]);

  // No other time is offered meanwhile: the member would pay for two.
  if (unsettled) {
    return (
      <InnerPage
        title={t('booking.title')}
        actions={
          <ServerButton
            label={t('common.retry')}
            onPress={() => send(unsettled)}
          />
        }>
        <Empty
          icon={CloudCross}
          title={t('booking.unknown')}
          hint={t('booking.unknownHint', {
            when: dayAndTime(unsettled.startsAt),
          })}
        />
      </InnerPage>
    );
  }

  const failure =
    refusalIn(error)?.reason === 'no_valid_pass' ? (
      <>
        <ErrorNote text={t('booking.needsPass')} />
        <ServerButton
          look="outline"
          label={t('buy.title')}
          onPress={() => navigation.navigate('Buy', {branchId})}
        />
      </>
    ) : (
      <FailureNote error={error} />
    );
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
              <SlotChoice
                key={coachId}
                {...{coachId, branchId, busy}}
                onRequest={startsAt => send({coachId, branchId, startsAt})}>
                {failure}
              </SlotChoice>
            </>
          ) : (
            <Empty icon={People} title={t('coach.none')} />
          );
        }}
      </Loaded>
    </InnerPage>
  );
}
