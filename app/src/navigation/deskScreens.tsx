import {CancelPassScreen} from '../screens/desk/CancelPassScreen';
import {CorrectPassScreen} from '../screens/desk/CorrectPassScreen';
import {DeskMemberScreen} from '../screens/desk/DeskMemberScreen';
import {DoorCodeScreen} from '../screens/desk/DoorCodeScreen';
import {ManualCheckInScreen} from '../screens/desk/ManualCheckInScreen';
import {MemberSearchScreen} from '../screens/desk/MemberSearchScreen';
import {MoveNumberScreen} from '../screens/desk/MoveNumberScreen';
import {StatementScreen} from '../screens/desk/StatementScreen';
import {Stack} from './navigators';

export const deskScreens = (
  <>
    <Stack.Screen name="MemberSearch" component={MemberSearchScreen} />
    <Stack.Screen name="DeskMember" component={DeskMemberScreen} />
    <Stack.Screen name="ManualCheckIn" component={ManualCheckInScreen} />
    <Stack.Screen name="DoorCode" component={DoorCodeScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="CorrectPass" component={CorrectPassScreen} />
    <Stack.Screen name="CancelPass" component={CancelPassScreen} />
    <Stack.Screen name="MoveNumber" component={MoveNumberScreen} />
  </>
);
