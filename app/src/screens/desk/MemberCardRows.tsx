// The rows of the desk's card of a member.
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {PillButton} from '../../components/PillButton';
import {ServerButton} from '../../components/ServerButton';
import {useDeclineBooking} from '../../hooks/bookings';
import {dayAndTime} from '../../text/dates';
import {capitalised, factLine} from '../../text/phrases';
import {ButtonRow} from '../../components/ButtonRow';
import {PassFacts} from './PassFacts';

interface PassProps {
  pass: Pass;
  memberName: string;
}

export function HeldPassRow({pass, memberName}: PassProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const passId = pass.id;
  return (
    <PassFacts pass={pass}>
      <ButtonRow>
        <PillButton
          small
          look="outline"
          label={t('statement.title')}
          onPress={() => navigate('Statement', {passId})}
        />
        {pass.status !== 'cancelled' && (
          <>
            <ServerButton
              small
              look="outline"
              label={t('desk.correct')}
              onPress={() => navigate('CorrectPass', {passId, memberName})}
            />
            <ServerButton
              small
              look="danger"
              label={t('statement.cancel')}
              onPress={() => navigate('CancelPass', {passId, memberName})}
            />
          </>
        )}
      </ButtonRow>
    </PassFacts>
  );
}

export function OpenBookingRow({
  booking,
}: {
  booking: IndividualBooking;
}): ReactNode {
  const {t} = useTranslation();
  const declining = useDeclineBooking();
  const when = capitalised(dayAndTime(booking.startsAt));
  return (
    <Card>
      <FactRow label={when} value={t(`booking.status.${booking.status}`)} />
      <FactRow label={t('fact.coach')} value={booking.coachName} />
      <ButtonRow>
        <ConfirmButton
          small
          look="outline"
          label={t('desk.decline')}
          question={{
            title: t('desk.declineTitle'),
            warning: t('desk.declineWarning', {
              what: factLine(when, booking.coachName),
            }),
            confirmLabel: t('desk.decline'),
            onConfirm: () => declining.mutateAsync({id: booking.id}),
          }}
        />
      </ButtonRow>
    </Card>
  );
}
