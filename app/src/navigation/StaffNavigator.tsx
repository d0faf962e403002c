import Buildings from 'iconsax-react-native/dist/esm/Buildings';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Crown1 from 'iconsax-react-native/dist/esm/Crown1';
import Login from 'iconsax-react-native/dist/esm/Login';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {preloadSheet} from '../components/Sheet';
import {useMe} from '../hooks/account';
import {useDeskBranchId} from '../hooks/desk';
import {ClubScreen} from '../screens/club/ClubScreen';
import {CoachDayScreen} from '../screens/coaching/CoachDayScreen';
import {DeskScreen} from '../screens/desk/DeskScreen';
import {RefusalAlert} from '../screens/desk/RefusalAlert';
import {TillScreen} from '../screens/desk/TillScreen';
import {OwnBranchScreen} from '../screens/settings/BranchSettingsScreen';
import {clubScreens} from './clubScreens';
import {deskScreens} from './deskScreens';
import {NO_HEADER, Stack, TabSet, type TabEntry} from './navigators';
import {accountScreens} from './sharedScreens';
import {tillScreens} from './tillScreens';
import {timetableScreens} from './timetableScreens';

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
  const branchId = useDeskBranchId();
  return (
    <>
      {branchId && <RefusalAlert key={branchId} branchId={branchId} />}
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={StaffTabs} />
        {deskScreens}
        {tillScreens}
        {timetableScreens}
        {clubScreens}
        {accountScreens}
      </Stack.Navigator>
    </>
  );
}
