import type {Order} from '@boxing-club/contract/subjects/orders';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import {nanoid} from 'nanoid/non-secure';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FactRow} from '../../components/Card';
import {FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {LargeFigure, ResultCard} from '../../components/ResultCard';
import {ServerButton} from '../../components/ServerButton';
import {isPaidFor, isWaiting, useFollowedOrder} from '../../hooks/orders';
import {useConfirmCash} from '../../hooks/till';
import type {OpenedWith} from '../../navigation/screenParams';
import {dateAndTime} from '../../text/dates';
import {tenge} from '../../text/phrases';
import {CancelOrderButton} from '../buy/CancelOrderButton';
import {AfterPayment} from './AfterPayment';
import {OrderFacts} from './OrderFacts';

const LOOKS = {
  due: {mood: 'caution', icon: Moneys, title: 'till.cash.title'},
  taken: {mood: 'good', icon: TickCircle, title: 'till.cash.done'},
  paid_already: {mood: 'caution', icon: Warning2, title: 'till.paidAlready'},
  cancelled: {mood: 'bad', icon: CloseCircle, title: 'order.status.cancelled'},
  expired: {mood: 'bad', icon: CloseCircle, title: 'order.status.expired'},
} as const;

function stageOf(order: Order, attemptId: string): keyof typeof LOOKS {
  if (isPaidFor(order)) {
    return order.attemptId === attemptId ? 'taken' : 'paid_already';
  }
  if (isWaiting(order)) {
    return 'due';
  }
  return order.status === 'expired' ? 'expired' : 'cancelled';
}

/**
 * A screen, where a sheet would vanish with its row in the list: the admin who holds
 * the money must learn whether to keep it, whoever got there first.
 */
export function TakeCashScreen({route}: OpenedWith<'TakeCash'>): ReactNode {
  const {t} = useTranslation();
  const opened = route.params.order;
  const order = {...opened, ...useFollowedOrder(opened.id, opened).data};
  const confirming = useConfirmCash();
  const [attemptId] = useState(nanoid);
  const stage = stageOf(order, attemptId);
  return (
    <InnerPage
      title={t('till.cash.action')}
      actions={
        stage === 'due' ? (
          <>
            <FailureNote error={confirming.error} />
            <ServerButton
              label={t('till.cash.confirm')}
              busy={confirming.isPending}
              onPress={() =>
                confirming.mutate({id: order.id, body: {attemptId}})
              }
            />
            <CancelOrderButton order={order} />
          </>
        ) : (
          isPaidFor(order) && (
            <AfterPayment branchId={order.branchId} buyer={order} />
          )
        )
      }>
      <ResultCard
        {...LOOKS[stage]}
        title={t(LOOKS[stage].title)}
        advice={t(`till.cash.advice.${stage}`)}>
        {stage === 'due' && (
          <LargeFigure
            figure={tenge(order.amountKzt)}
            caption={t('fact.toPay')}
          />
        )}
        <View className="gap-2">
          <OrderFacts order={order} />
          {order.paidAt && (
            <FactRow
              label={t('till.paidAt')}
              value={dateAndTime(order.paidAt)}
            />
          )}
        </View>
      </ResultCard>
    </InnerPage>
  );
}
