import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {dayAndTime} from '../../text/dates';
import {capitalised, factLine, nameInWords} from '../../text/phrases';
import {BookingAnswer} from './BookingAnswer';

/**
 * The list changes while the coach is looking at it, so no row ever moves: a new
 * request goes last, and one that has closed stays until the screen is left.
 */
export function BookingRows({open}: {open: IndividualBooking[]}): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(open);
  const arrived = open.filter(({id}) => !shown.some(row => row.id === id));
  if (arrived.length > 0) {
    setShown([...shown, ...arrived]);
  }
  if (shown.length === 0) {
    return <ClubText tone="muted">{t('coaching.noBookings')}</ClubText>;
  }
  return shown.map(booking => {
    const status = open.find(({id}) => id === booking.id)?.status ?? null;
    return (
      <Card key={booking.id}>
        <ClubText kind="label">{nameInWords(booking)}</ClubText>
        <ClubText kind="small" tone="muted">
          {factLine(
            capitalised(dayAndTime(booking.startsAt)),
            booking.branchName,
          )}
        </ClubText>
        <BookingAnswer booking={booking} status={status} />
        <ClubText kind="small" tone={status === 'confirmed' ? 'good' : 'muted'}>
          {status ? t(`booking.status.${status}`) : t('coaching.bookingGone')}
        </ClubText>
      </Card>
    );
  });
}
