import type {SentOf} from '@boxing-club/contract/endpoints';
import type {Order, PayMethod} from '@boxing-club/contract/subjects/orders';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Linking} from 'react-native';
import {usePlaceOrder} from '../../hooks/orders';

export function openPayment({paymentUrl}: Order): void {
  if (paymentUrl) {
    // If nothing opens, the order's screen has the same button.
    Linking.openURL(paymentUrl).catch(() => {});
  }
}

interface Checkout {
  /** Places the order, and puts its screen in this one's place. */
  order: (wanted: SentOf<'POST /orders', 'body'>) => void;
  /** The method being tried. */
  pending: PayMethod | undefined;
  error: unknown;
}

export function useCheckout(groupId: string | undefined): Checkout {
  const navigation = useNavigation();
  const placing = usePlaceOrder();
  return {
    order: body =>
      placing.mutate(
        {body},
        {
          onSuccess: order => {
            openPayment(order);
            navigation.dispatch(
              StackActions.replace('Order', {orderId: order.id, groupId}),
            );
          },
        },
      ),
    pending: placing.isPending ? placing.variables.body.method : undefined,
    error: placing.error,
  };
}
