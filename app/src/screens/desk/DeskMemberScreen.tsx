import type {MemberCard} from '@boxing-club/contract/subjects/desk';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {InnerPage} from '../../components/InnerPage';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useIsSwitchedOff, useMemberCard} from '../../hooks/desk';
import type {OpenedWith} from '../../navigation/screenParams';
import {dateAndTime} from '../../text/dates';
import {nameInWords} from '../../text/phrases';
import {CashOrderCard} from './CashOrderCard';
import {FewAtFirst} from './FewAtFirst';
import {HeldPassRow, OpenBookingRow} from './MemberCardRows';

const PASSES_AT_ONCE = 4;

function Records({card}: {card: MemberCard}): ReactNode {
  const {t} = useTranslation();
  const {memberName, orders, passes, bookings, checkIns} = card;
  return (
    <>
      {orders.length > 0 && (
        <Section title={t('desk.waitingOrders')}>
          {orders.map(order => (
            <CashOrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      <Section title={t('desk.passesHere')}>
        {passes.length === 0 && (
          <ClubText tone="muted">{t('desk.noPasses')}</ClubText>
        )}
        <FewAtFirst rows={passes} atOnce={PASSES_AT_ONCE}>
          {pass => <HeldPassRow key={pass.id} {...{pass, memberName}} />}
        </FewAtFirst>
      </Section>
      {bookings.length > 0 && (
        <Section title={t('desk.openBookings')}>
          {bookings.map(booking => (
            <OpenBookingRow key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      <Section title={t('desk.lastCheckIns')}>
        {checkIns.length === 0 ? (
          <ClubText tone="muted">{t('desk.noCheckIns')}</ClubText>
        ) : (
          <Card>
            {checkIns.map(({id, at, passTitle}) => (
              <FactRow key={id} label={dateAndTime(at)} value={passTitle} />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}

export function DeskMemberScreen({route}: OpenedWith<'DeskMember'>): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {roles} = useMe();
  const {branchId} = route.params;
  const read = useMemberCard(branchId, route.params.person.userId);
  const {userId, memberName, phone} = read.data ?? route.params.person;
  const person = {userId, memberName, phone};
  const switchedOff = useIsSwitchedOff(branchId);
  return (
    <InnerPage
      title={nameInWords(person)}
      refreshable
      pinned={
        <ServerButton
          label={t('desk.checkIn')}
          onPress={() => navigate('ManualCheckIn', {branchId, person})}
        />
      }>
      <ClubText tone="muted" centred>
        {spacedPhone(phone)}
      </ClubText>
      {!switchedOff && (
        <ServerButton
          small
          look="outline"
          label={t('desk.sell')}
          onPress={() => navigate('Sell', {branchId, contact: person})}
        />
      )}
      <Loaded read={read}>{card => <Records card={card} />}</Loaded>
      {roles.includes('club_admin') && (
        <ServerButton
          small
          look="quiet"
          label={t('desk.moveNumber')}
          onPress={() => navigate('MoveNumber', {oldPhone: phone})}
        />
      )}
    </InnerPage>
  );
}
