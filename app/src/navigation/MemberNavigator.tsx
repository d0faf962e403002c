import {useIsRestoring, useQueryClient} from '@tanstack/react-query';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import Location from 'iconsax-react-native/dist/esm/Location';
import People from 'iconsax-react-native/dist/esm/People';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {preloadSheet} from '../components/Sheet';
import {usePasses} from '../hooks/passes';
import {prefetchHistory} from '../hooks/history';
import {useOffline} from '../store/connection';
import {MemberHomeScreen} from '../screens/home/MemberHomeScreen';
import {lazyScreen, lazyTab, NO_HEADER, Stack, TabSet} from './navigators';
import {accountScreens, BranchPicker, Notices, Profile} from './sharedScreens';

const CalendarTab = lazyTab(() =>
  import(
    /* webpackChunkName: 'calendar' */ '../screens/calendar/CalendarScreen'
  ).then(m => m.CalendarScreen),
);
const History = lazyTab(() =>
  import('../screens/history/HistoryScreen').then(m => m.HistoryScreen),
);
const BranchesMap = lazyTab(() =>
  import('../screens/branches/BranchesMapScreen').then(
    m => m.BranchesMapScreen,
  ),
);
const Coaches = lazyTab(() =>
  import('../screens/coaches/CoachesScreen').then(m => m.CoachesScreen),
);
const Door = lazyScreen(() =>
  import('../screens/door/DoorScreen').then(m => m.DoorScreen),
);
const Branch = lazyScreen(() =>
  import('../screens/branches/BranchScreen').then(m => m.BranchScreen),
);
const Group = lazyScreen(() =>
  import('../screens/branches/GroupScreen').then(m => m.GroupScreen),
);
const Coach = lazyScreen(() =>
  import('../screens/coaches/CoachScreen').then(m => m.CoachScreen),
);
const Buy = lazyScreen(() =>
  import('../screens/buy/BuyScreen').then(m => m.BuyScreen),
);
const Order = lazyScreen(() =>
  import('../screens/buy/OrderScreen').then(m => m.OrderScreen),
);
const BookTraining = lazyScreen(() =>
  import('../screens/bookings/BookTrainingScreen').then(
    m => m.BookTrainingScreen,
  ),
);
const Booking = lazyScreen(() =>
  import('../screens/bookings/BookingScreen').then(m => m.BookingScreen),
);
const Statement = lazyScreen(() =>
  import('../screens/desk/StatementScreen').then(m => m.StatementScreen),
);

/** The door's code first, then the screens that must open with no signal. */
async function fetchAhead(): Promise<void> {
  await Promise.all([
    Door.preload(),
    import('../device/CodeCamera').then(m => m.warmUpScanner()),
    preloadSheet(),
  ]);
  await Promise.all(
    [
      History,
      Branch,
      CalendarTab,
      Buy,
      Order,
      Group,
      Profile,
      Notices,
      BranchesMap,
      Coaches,
      Coach,
    ].map(screen => screen.preload()),
  );
}

function MemberTabs(): ReactNode {
  const {t} = useTranslation();
  const queries = useQueryClient();
  const undrawn = useIsRestoring();
  const homeIsShown = !usePasses().isPending && !undrawn;
  const offline = useOffline();
  useEffect(() => {
    if (homeIsShown && !offline) {
      const idle = setTimeout(() => {
        void prefetchHistory(queries);
        // Whatever fails to come now is fetched when it is opened.
        fetchAhead().catch(() => {});
      });
      return () => clearTimeout(idle);
    }
  }, [homeIsShown, offline, queries]);

  return (
    <TabSet
      tabs={[
        {
          name: 'Home',
          title: t('nav.home'),
          icon: Home2,
          component: MemberHomeScreen,
        },
        {
          name: 'Calendar',
          title: t('nav.calendar'),
          icon: Calendar,
          component: CalendarTab,
        },
        {
          name: 'History',
          title: t('nav.history'),
          icon: Clock,
          component: History,
        },
        {
          name: 'BranchesMap',
          title: t('nav.branches'),
          icon: Location,
          component: BranchesMap,
        },
        {
          name: 'Coaches',
          title: t('nav.coaches'),
          icon: People,
          component: Coaches,
        },
      ]}
    />
  );
}

export function MemberNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={MemberTabs} />
      <Stack.Screen name="Door" component={Door} />
      <Stack.Screen name="BranchPicker" component={BranchPicker} />
      <Stack.Screen name="Branch" component={Branch} />
      <Stack.Screen name="Group" component={Group} />
      <Stack.Screen name="Coach" component={Coach} />
      <Stack.Screen name="Buy" component={Buy} />
      <Stack.Screen name="Order" component={Order} />
      <Stack.Screen name="BookTraining" component={BookTraining} />
      <Stack.Screen name="Booking" component={Booking} />
      <Stack.Screen name="Statement" component={Statement} />
      {accountScreens}
    </Stack.Navigator>
  );
}
