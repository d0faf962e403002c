import type {Order} from '@boxing-club/contract/subjects/orders';
import {StackActions, useNavigation} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactRow} from '../../components/Card';
import {FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {PillButton} from '../../components/PillButton';
import {LargeFigure, ResultCard} from '../../components/ResultCard';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {useOfferReminders} from '../../hooks/notices';
import {isWaiting, useFollowedOrder} from '../../hooks/orders';
import {usePasses} from '../../hooks/passes';
import type {OpenedWith} from '../../navigation/screenParams';
import {dateAndTime, dateInWords} from '../../text/dates';
import {sessionsInWords, tenge} from '../../text/phrases';
import {CancelOrderButton} from './CancelOrderButton';
import {openPayment, useCheckout} from './useCheckout';

const LOOKS = {
  awaiting_cash: {mood: 'caution', icon: Moneys},
  awaiting_mobile: {mood: 'caution', icon: Timer1},
  link_dead: {mood: 'caution', icon: Timer1},
  paid: {mood: 'good', icon: TickCircle},
  paid_otherwise: {mood: 'good', icon: TickCircle},
  refunded: {mood: 'caution', icon: Moneys},
  refund: {mood: 'caution', icon: Moneys},
  cancelled: {mood: 'bad', icon: CloseCircle},
  failed: {mood: 'bad', icon: CloseCircle},
  expired: {mood: 'bad', icon: CloseCircle},
} as const;

type Stage = keyof typeof LOOKS;

function stageOf(order: Order): Stage {
  const {status, paymentUrl, passId, refundDue, supersededBy} = order;
  if (status === 'paid' && !passId) {
    return refundDue ? 'refund' : 'refunded';
  }
  if (supersededBy) {
    return 'paid_otherwise';
  }
  return status === 'awaiting_mobile' && !paymentUrl ? 'link_dead' : status;
}

function OrderOutcome({order}: {order: Order}): ReactNode {
  const {t} = useTranslation();
  const stage = stageOf(order);
  const pass = usePasses().data?.passes.find(({id}) => id === order.passId);
  const deskCode = stage === 'awaiting_cash' && order.deskCode;
  // Such an order's link may have been paid: only the provider can say that it was not.
  const unconfirmed =
    order.method === 'mobile' && (stage === 'cancelled' || stage === 'expired');
  return (
    <ResultCard
      {...LOOKS[stage]}
      title={t(`order.status.${stage}`)}
      advice={t(`order.advice.${unconfirmed ? 'unconfirmed' : stage}`)}
      spoken={deskCode || undefined}>
      {deskCode && (
        <LargeFigure figure={deskCode} caption={t('order.deskCode')} />
      )}
      <View className="gap-2">
        <FactRow label={t('fact.pass')} value={order.title} />
        <FactRow label={t('fact.branch')} value={order.branchName} />
        <FactRow
          label={t('fact.amount')}
          value={tenge(order.amountKzt)}
          tone="price"
        />
        {deskCode && (
          <FactRow
            label={t('fact.payBy')}
            value={dateAndTime(order.expiresAt)}
          />
        )}
        {pass && (
          <FactRow
            label={t('fact.sessions')}
            value={sessionsInWords(pass.sessionsLeft)}
          />
        )}
        {pass && (
          <FactRow
            label={t('fact.validUntil')}
            value={dateInWords(pass.endsAt)}
          />
        )}
      </View>
    </ResultCard>
  );
}

interface StepsProps {
  order: Order;
  groupId?: string;
}

function OrderSteps({order, groupId}: StepsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const checkout = useCheckout(groupId);
  const offerReminders = useOfferReminders();
  const stage = stageOf(order);
  const canTryAgain = stage === 'link_dead' || LOOKS[stage].mood === 'bad';
  const canJoin = groupId !== undefined && LOOKS[stage].mood === 'good';
  useEffect(() => {
    if (stage === 'paid' || stage === 'awaiting_cash') {
      offerReminders();
    }
  }, [stage, offerReminders]);
  return (
    <>
      {canTryAgain && <FailureNote error={checkout.error} />}
      {stage === 'awaiting_mobile' && (
        <ServerButton
          label={t('order.openPayment')}
          onPress={() => openPayment(order)}
        />
      )}
      {canTryAgain && (
        <ServerButton
          label={t('order.tryAgain')}
          busy={checkout.pending !== undefined}
          onPress={() =>
            checkout.order({
              productId: order.productId,
              method: order.method,
              retryOf: order.id,
            })
          }
        />
      )}
      {canJoin && (
        <PillButton
          label={t('order.toGroup')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Group', {groupId}))
          }
        />
      )}
      <PillButton
        look={
          canTryAgain || canJoin || stage === 'awaiting_mobile'
            ? 'outline'
            : 'main'
        }
        label={t('common.toHome')}
        onPress={() =>
          navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}))
        }
      />
      {isWaiting(order) && <CancelOrderButton order={order} />}
    </>
  );
}

export function OrderScreen({route}: OpenedWith<'Order'>): ReactNode {
  const {t} = useTranslation();
  const {orderId, groupId} = route.params;
  const read = useFollowedOrder(orderId);
  return (
    <InnerPage
      title={t('order.title')}
      actions={read.data && <OrderSteps order={read.data} groupId={groupId} />}>
      <Loaded read={read}>{order => <OrderOutcome order={order} />}</Loaded>
    </InnerPage>
  );
}
