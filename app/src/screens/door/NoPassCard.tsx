import type {DoorRefusal} from '@boxing-club/contract/subjects/door';
import TicketExpired from 'iconsax-react-native/dist/esm/TicketExpired';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactRow} from '../../components/Card';
import {IconNote} from '../../components/IconNote';
import {LargeFigure, ResultCard} from '../../components/ResultCard';
import {dateInWords, dayAndTime} from '../../text/dates';
import {factLine, tenge} from '../../text/phrases';

interface Props {
  refusal: Extract<DoorRefusal, {reason: 'no_valid_pass'}>;
  context?: 'desk';
}

export function NoPassCard({refusal, context}: Props): ReactNode {
  const {t} = useTranslation();
  const {branch, booking, detail, pass} = refusal;
  // A gym that is switched off takes no money.
  const order = branch.active ? refusal.order : null;
  const cause =
    detail === 'awaiting_payment' && !order?.deskCode
      ? 'awaiting_mobile'
      : detail;
  return (
    <ResultCard
      mood="bad"
      icon={TicketExpired}
      title={t('verdict.no_valid_pass')}
      advice={
        branch.active
          ? t(`verdict.noPass.${cause}`, {
              context,
              date: pass ? dateInWords(pass.endsAt) : '',
            })
          : t('verdict.closedForNow')
      }
      spoken={order?.deskCode ?? undefined}>
      {order?.deskCode && (
        <LargeFigure figure={order.deskCode} caption={t('order.deskCode')} />
      )}
      <View className="gap-2">
        <FactRow label={t('fact.branch')} value={branch.name} />
        {(order ?? pass) && (
          <FactRow
            label={t('fact.pass')}
            value={order?.title ?? pass?.title ?? ''}
          />
        )}
        {order && (
          <FactRow
            label={t('fact.toPay')}
            value={tenge(order.amountKzt)}
            tone="price"
          />
        )}
      </View>
      {booking && (
        <IconNote
          icon={UserTick}
          tone="ink"
          text={t('verdict.heldByBooking', {
            booking: factLine(dayAndTime(booking.startsAt), booking.coachName),
          })}
        />
      )}
    </ResultCard>
  );
}
