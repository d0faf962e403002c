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
  order: (productId: string, method: PayMethod) => void;
  /** The method being tried. */
  pending: PayMethod | undefined;
  error: unknown;
}

export function useCheckout(): Checkout {
  const navigation = useNavigation();
  const placing = usePlaceOrder();
  return {
    order: (productId, method) =>
      placing.mutate(
        {body: {productId, method}},
        {
          onSuccess: order => {
            openPayment(order);
            navigation.dispatch(
              StackActions.replace('Order', {orderId: order.id}),
            );
          },
        },
      ),
    pending: placing.isPending ? placing.variables.body.method : undefined,
    error: placing.error,
  };
}
