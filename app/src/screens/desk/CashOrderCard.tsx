import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {DeskOrder} from '@boxing-club/contract/views';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {LargeFigure} from '../../components/ResultCard';
import {flashNotice} from '../../components/toasts';
import {useConfirmCash, useMarkRefunded} from '../../hooks/desk';
import {factLine, personName, tenge} from '../../text/phrases';

/** An order that waits for cash, or money that the club owes back. */
export function CashOrderCard({order}: {order: DeskOrder}): ReactNode {
  const {t} = useTranslation();
  const confirming = useConfirmCash();
  const refunding = useMarkRefunded();
  const job = order.refundDue ? 'refund' : 'cash';
  const summary = factLine(personName(order), order.title);

  async function settle(): Promise<void> {
    await (order.refundDue ? refunding : confirming).mutateAsync({
      id: order.id,
    });
    flashNotice(t(`till.${job}.done`), summary);
  }

  return (
    <Card>
      <FactRow label={personName(order)} value={spacedPhone(order.phone)} />
      <FactRow
        label={order.title}
        value={tenge(order.amountKzt)}
        tone="price"
      />
      {order.deskCode && (
        <FactRow label={t('order.deskCode')} value={order.deskCode} />
      )}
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
    </Card>
  );
}
