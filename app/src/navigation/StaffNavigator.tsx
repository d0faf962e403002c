import Buildings from 'iconsax-react-native/dist/esm/Buildings';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Crown1 from 'iconsax-react-native/dist/esm/Crown1';
import Login from 'iconsax-react-native/dist/esm/Login';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {preloadSheet} from '../components/Sheet';
import {useMe} from '../hooks/account';
import {ClubScreen} from '../screens/club/ClubScreen';
import {CoachEditorScreen} from '../screens/club/CoachEditorScreen';
import {StaffEditorScreen} from '../screens/club/StaffEditorScreen';
import {AttendanceScreen} from '../screens/coaching/AttendanceScreen';
import {CoachDayScreen} from '../screens/coaching/CoachDayScreen';
import {CoachSlotsScreen} from '../screens/coaching/CoachSlotsScreen';
import {SlotEditorScreen} from '../screens/coaching/SlotEditorScreen';
import {DeskMemberScreen} from '../screens/desk/DeskMemberScreen';
import {DeskScreen} from '../screens/desk/DeskScreen';
import {DoorCodeScreen} from '../screens/desk/DoorCodeScreen';
import {ManualCheckInScreen} from '../screens/desk/ManualCheckInScreen';
import {MemberSearchScreen} from '../screens/desk/MemberSearchScreen';
import {TillScreen} from '../screens/desk/TillScreen';
import {BranchEditorScreen} from '../screens/settings/BranchEditorScreen';
import {BranchPhotosScreen} from '../screens/settings/BranchPhotosScreen';
import {
  BranchSettingsScreen,
  OwnBranchScreen,
} from '../screens/settings/BranchSettingsScreen';
import {GroupEditorScreen} from '../screens/settings/GroupEditorScreen';
import {HoursEditorScreen} from '../screens/settings/HoursEditorScreen';
import {ProductEditorScreen} from '../screens/settings/ProductEditorScreen';
import {NO_HEADER, Stack, TabSet, type TabEntry} from './navigators';
import {accountScreens} from './sharedScreens';

function StaffTabs(): ReactNode {
  const {t} = useTranslation();
  const {roles} = useMe();
  const tabs: TabEntry[] = [];
  if (roles.includes('branch_admin')) {
    tabs.push(
      {name: 'Desk', title: t('nav.desk'), icon: Login, component: DeskScreen},
      {name: 'Till', title: t('nav.till'), icon: Moneys, component: TillScreen},
      {
        name: 'OwnBranch',
        title: t('nav.ownBranch'),
        icon: Buildings,
        component: OwnBranchScreen,
      },
    );
  }
  if (roles.includes('coach')) {
    tabs.push({
      name: 'CoachDay',
      title: t('nav.coachDay'),
      icon: Calendar,
      component: CoachDayScreen,
    });
  }
  if (roles.includes('club_admin')) {
    tabs.push({
      name: 'Club',
      title: t('nav.club'),
      icon: Crown1,
      component: ClubScreen,
    });
  }
  return tabs.length > 0 && <TabSet tabs={tabs} />;
}

export function StaffNavigator(): ReactNode {
  useEffect(() => {
    void preloadSheet();
  }, []);
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="MemberSearch" component={MemberSearchScreen} />
      <Stack.Screen name="DeskMember" component={DeskMemberScreen} />
      <Stack.Screen name="ManualCheckIn" component={ManualCheckInScreen} />
      <Stack.Screen name="DoorCode" component={DoorCodeScreen} />
      <Stack.Screen name="BranchSettings" component={BranchSettingsScreen} />
      <Stack.Screen name="BranchEditor" component={BranchEditorScreen} />
      <Stack.Screen name="HoursEditor" component={HoursEditorScreen} />
      <Stack.Screen name="BranchPhotos" component={BranchPhotosScreen} />
      <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
      <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
      <Stack.Screen name="CoachEditor" component={CoachEditorScreen} />
      <Stack.Screen name="StaffEditor" component={StaffEditorScreen} />
      <Stack.Screen name="Attendance" component={AttendanceScreen} />
      <Stack.Screen name="CoachSlots" component={CoachSlotsScreen} />
      <Stack.Screen name="SlotEditor" component={SlotEditorScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
