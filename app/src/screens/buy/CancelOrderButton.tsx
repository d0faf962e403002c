import type {Order} from '@boxing-club/contract/subjects/orders';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmButton} from '../../components/ConfirmButton';
import {useCancelOrder} from '../../hooks/orders';

interface Props {
  order: Order;
  small?: boolean;
}

export function CancelOrderButton({order, small}: Props): ReactNode {
  const {t} = useTranslation();
  const cancelling = useCancelOrder();
  return (
    <ConfirmButton
      small={small}
      look="quiet"
      label={t('order.cancel.action')}
      question={{
        title: t('order.cancel.title'),
        warning: t(`order.cancel.${order.method}`),
        confirmLabel: t('order.cancel.confirm'),
        onConfirm: () => cancelling.mutateAsync({id: order.id}),
      }}
    />
  );
}
