import {SellScreen} from '../screens/till/SellScreen';
import {TakeCashScreen} from '../screens/till/TakeCashScreen';
import {TakingsScreen} from '../screens/till/TakingsScreen';
import {Stack} from './navigators';

export const tillScreens = (
  <>
    <Stack.Screen name="Sell" component={SellScreen} />
    <Stack.Screen name="TakeCash" component={TakeCashScreen} />
    <Stack.Screen name="Takings" component={TakingsScreen} />
  </>
);
