import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ButtonRow';
import {ConfirmButton} from '../../components/ConfirmButton';
import {FailureNote} from '../../components/ErrorNote';
import {ServerButton} from '../../components/ServerButton';
import {useAcceptBooking, useDeclineBooking} from '../../hooks/bookings';
import {nameInWords} from '../../text/phrases';

interface Props {
  booking: Pick<IndividualBooking, 'id' | 'memberName'>;
  /** Null for one that is no longer open. */
  status: IndividualBooking['status'] | null;
  onDeclined?: () => void;
}

/** Both buttons keep their places whatever the status, so a second tap cannot hit the other. */
export function BookingAnswer({booking, status, onDeclined}: Props): ReactNode {
  const {t} = useTranslation();
  const accepting = useAcceptBooking();
  const declining = useDeclineBooking();
  const {id} = booking;
  const waiting = status === 'requested' && !accepting.isSuccess;
  return (
    <>
      <ButtonRow>
        <ServerButton
          small
          className="grow"
          label={t('coaching.accept')}
          disabled={!waiting}
          busy={accepting.isPending}
          onPress={() => accepting.mutate({id})}
        />
        <ConfirmButton
          small
          className="grow"
          look="danger"
          label={t('coaching.decline')}
          disabled={status !== 'requested' && status !== 'confirmed'}
          question={{
            title: nameInWords(booking),
            warning: t('coaching.declineWarning'),
            confirmLabel: t('coaching.decline'),
            onConfirm: () => declining.mutateAsync({id}).then(onDeclined),
          }}
        />
      </ButtonRow>
      <FailureNote error={accepting.error} />
    </>
  );
}
