// What the areas' navigators are built from.
import {SECOND} from '@boxing-club/contract/club-time';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useQueryClient} from '@tanstack/react-query';
import type {Icon} from 'iconsax-react-native';
import type {ComponentType, ReactNode} from 'react';
import {FloatingTabs} from '../components/FloatingTabs';
import {InnerPage} from '../components/InnerPage';
import {lazyPart, type LazyPart} from '../components/lazyPart';
import {Page} from '../components/Page';
import type {ScreenParams} from './screenParams';

export const Stack = createNativeStackNavigator<ScreenParams>();
const Tabs = createBottomTabNavigator<ScreenParams>();

/** Screens draw their own headers. */
export const NO_HEADER = {headerShown: false};

export const lazyScreen = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyPart<Props> =>
  lazyPart(load, ({children}) => <InnerPage>{children}</InnerPage>);

export const lazyTab = (load: () => Promise<ComponentType>): LazyPart<object> =>
  lazyPart<object>(load, ({children}) => <Page>{children}</Page>);

export interface TabEntry {
  name: keyof ScreenParams;
  title: string;
  icon: Icon;
  component: ComponentType;
}

const tabBarWith =
  (icons: Record<string, Icon>) =>
  (bar: BottomTabBarProps): ReactNode => (
    <FloatingTabs {...bar} icons={icons} />
  );

/** Tabs stay mounted, so what they show is read again on return if this old. */
const OLD_READ = 30 * SECOND;

export function TabSet({tabs}: {tabs: TabEntry[]}): ReactNode {
  const queries = useQueryClient();
  const rereadOld = (): void =>
    void queries.invalidateQueries(
      {predicate: ({state}) => Date.now() - state.dataUpdatedAt > OLD_READ},
      {cancelRefetch: false},
    );
  const icons = Object.fromEntries(tabs.map(({name, icon}) => [name, icon]));
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      screenListeners={{focus: rereadOld}}
      tabBar={tabBarWith(icons)}>
      {tabs.map(({name, title, component}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{title}}
        />
      ))}
    </Tabs.Navigator>
  );
}
