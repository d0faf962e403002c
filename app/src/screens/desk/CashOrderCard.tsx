import type {DeskOrder} from '@boxing-club/contract/subjects/orders';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {IconNote} from '../../components/IconNote';
import {LargeFigure} from '../../components/ResultCard';
import {flashNotice} from '../../components/toasts';
import {useConfirmCash, useMarkRefunded} from '../../hooks/desk';
import {factLine, nameInWords, tenge} from '../../text/phrases';

/** An order at the desk: cash to take, money to return, or why neither is due. */
export function CashOrderCard({order}: {order: DeskOrder}): ReactNode {
  const {t} = useTranslation();
  const confirming = useConfirmCash();
  const refunding = useMarkRefunded();
  const job = order.refundDue ? 'refund' : 'cash';
  const summary = factLine(nameInWords(order), order.title);

  async function settle(): Promise<void> {
    await (order.refundDue ? refunding : confirming).mutateAsync({
      id: order.id,
    });
    flashNotice(t(`till.${job}.done`));
  }

  return (
    <Card>
      <FactRow label={nameInWords(order)} value={spacedPhone(order.phone)} />
      <FactRow
        label={order.title}
        value={tenge(order.amountKzt)}
        tone="price"
      />
      {order.deskCode && (
        <FactRow label={t('order.deskCode')} value={order.deskCode} />
      )}
      {order.providerRef && (
        <FactRow label={t('till.payment')} value={order.providerRef} />
      )}
      {!order.refundDue && order.status !== 'awaiting_cash' ? (
        <IconNote
          tone="caution"
          text={t(
            order.status === 'paid'
              ? 'till.paidAlready'
              : `order.status.${order.status}`,
          )}
        />
      ) : (
        <ConfirmButton
          small
          label={t(`till.${job}.action`)}
          question={{
            title: t(`till.${job}.title`),
            warning: (
              <LargeFigure figure={tenge(order.amountKzt)} caption={summary} />
            ),
            confirmLabel: t(`till.${job}.confirm`),
            onConfirm: settle,
          }}
        />
      )}
    </Card>
  );
}
