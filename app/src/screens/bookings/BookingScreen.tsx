import {
  OPEN_STATUSES,
  cancellationIsFree,
} from '@boxing-club/contract/club-rules';
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {ConfirmButton} from '../../components/ConfirmButton';
import {InnerPage} from '../../components/InnerPage';
import {Loaded} from '../../components/states';
import {useBooking, useCancelBooking} from '../../hooks/bookings';
import {useTickingNow} from '../../hooks/clock';
import type {OpenedWith} from '../../navigation/screenParams';
import {dayAndTime} from '../../text/dates';

/** What cancelling now would do with the booking's session. */
function costOfCancelling(
  {unlimited, checkInId, startsAt}: IndividualBooking,
  now: number,
): 'cancelUnlimited' | 'cancelAttended' | 'cancelFree' | 'cancelLate' {
  if (unlimited) {
    return 'cancelUnlimited';
  }
  if (checkInId) {
    return 'cancelAttended';
  }
  return cancellationIsFree(Date.parse(startsAt), now)
    ? 'cancelFree'
    : 'cancelLate';
}

function CancelButton({booking}: {booking: IndividualBooking}): ReactNode {
  const {t} = useTranslation();
  const cancelling = useCancelBooking();
  // Ticks, so that the warning is still true if the sheet is left open.
  const cost = costOfCancelling(booking, useTickingNow());
  return (
    <ConfirmButton
      look="danger"
      label={t('booking.cancel')}
      question={{
        title: t('booking.cancelTitle'),
        warning: (
          <ClubText tone={cost === 'cancelLate' ? 'bad' : 'ink'}>
            {t(`booking.${cost}`)}
          </ClubText>
        ),
        confirmLabel: t('booking.cancel'),
        onConfirm: () =>
          cancelling.mutateAsync({
            id: booking.id,
            body: {onlyIfFree: cost === 'cancelFree'},
          }),
      }}
    />
  );
}

export function BookingScreen({route}: OpenedWith<'Booking'>): ReactNode {
  const {t} = useTranslation();
  const read = useBooking(route.params.bookingId);

  return (
    <InnerPage
      title={t('booking.title')}
      actions={
        read.data &&
        OPEN_STATUSES.includes(read.data.status) && (
          <CancelButton booking={read.data} />
        )
      }
      refreshable>
      <Loaded read={read}>
        {booking => (
          <Card>
            <FactRow
              label={t('fact.status')}
              value={t(`booking.status.${booking.status}`)}
            />
            {booking.sessionFate && !booking.unlimited && (
              <FactRow
                label={t('booking.session')}
                value={t(`booking.sessionFate.${booking.sessionFate}`)}
              />
            )}
            <FactRow
              label={t('fact.start')}
              value={dayAndTime(booking.startsAt)}
            />
            <FactRow
              label={t('fact.duration')}
              value={t('unit.minutes', {count: booking.durationMin})}
            />
            <FactRow label={t('fact.coach')} value={booking.coachName} />
            <FactRow label={t('fact.branch')} value={booking.branchName} />
          </Card>
        )}
      </Loaded>
    </InnerPage>
  );
}
