import {DeskMemberScreen} from '../screens/desk/DeskMemberScreen';
import {DoorCodeScreen} from '../screens/desk/DoorCodeScreen';
import {ManualCheckInScreen} from '../screens/desk/ManualCheckInScreen';
import {MemberSearchScreen} from '../screens/desk/MemberSearchScreen';
import {Stack} from './navigators';

export const deskScreens = (
  <>
    <Stack.Screen name="MemberSearch" component={MemberSearchScreen} />
    <Stack.Screen name="DeskMember" component={DeskMemberScreen} />
    <Stack.Screen name="ManualCheckIn" component={ManualCheckInScreen} />
    <Stack.Screen name="DoorCode" component={DoorCodeScreen} />
  </>
);
