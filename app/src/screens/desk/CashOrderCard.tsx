import type {DeskOrder} from '@boxing-club/contract/subjects/orders';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {IconNote} from '../../components/IconNote';
import {LargeFigure} from '../../components/ResultCard';
import {ServerButton} from '../../components/ServerButton';
import {flashNotice} from '../../components/toasts';
import {isPaidFor, isWaiting} from '../../hooks/orders';
import {useMarkRefunded} from '../../hooks/till';
import {factLine, nameInWords, tenge} from '../../text/phrases';
import {CancelOrderButton} from '../buy/CancelOrderButton';
import {OrderFacts} from '../till/OrderFacts';

interface Props {
  order: DeskOrder;
}

function RefundButton({order}: Props): ReactNode {
  const {t} = useTranslation();
  const refunding = useMarkRefunded();
  return (
    <ConfirmButton
      small
      label={t('till.refund.action')}
      question={{
        title: t('till.refund.title'),
        warning: (
          <LargeFigure
            figure={tenge(order.amountKzt)}
            caption={factLine(nameInWords(order), order.title)}
          />
        ),
        confirmLabel: t('till.refund.confirm'),
        onConfirm: async () => {
          await refunding.mutateAsync({id: order.id});
          flashNotice(t('till.refund.done'));
        },
      }}
    />
  );
}

function OrderJob({order}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (order.refundDue) {
    return <RefundButton order={order} />;
  }
  if (order.status === 'awaiting_cash') {
    return (
      <ServerButton
        small
        label={t('till.cash.action')}
        onPress={() => navigation.navigate('TakeCash', {order})}
      />
    );
  }
  return (
    <>
      <IconNote
        tone="caution"
        text={t(
          isPaidFor(order)
            ? 'till.paidAlready'
            : `order.status.${order.status}`,
        )}
      />
      {isWaiting(order) && <CancelOrderButton small order={order} />}
    </>
  );
}

/** An order at the desk: cash to take, money to return, or why neither is due. */
export function CashOrderCard({order}: Props): ReactNode {
  return (
    <Card>
      <OrderFacts order={order} />
      <OrderJob order={order} />
    </Card>
  );
}
