import type {DeskOrder} from '@boxing-club/contract/subjects/orders';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../components/Card';
import {nameInWords, tenge} from '../../text/phrases';

/** Whose an order is and what it is for, as the desk reads it. */
export function OrderFacts({order}: {order: DeskOrder}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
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
    </>
  );
}
