import type {Order} from '@boxing-club/contract/subjects/orders';
import {useNavigation} from '@react-navigation/native';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../components/Card';
import {factLine, tenge} from '../../text/phrases';

/** Leads back to an unpaid order. */
export function WaitingOrderCard({order}: {order: Order}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={Moneys}
      title={
        order.deskCode
          ? t('order.withCode', {code: order.deskCode})
          : t('order.status.awaiting_mobile')
      }
      lines={[factLine(order.title, tenge(order.amountKzt), order.branchName)]}
      onPress={() => navigation.navigate('Order', {orderId: order.id})}
    />
  );
}
