// What the areas' navigators are built from.
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {Icon} from 'iconsax-react-native';
import type {ComponentType, ReactElement, ReactNode} from 'react';
import {FloatingTabs} from '../components/FloatingTabs';
import {InnerPage} from '../components/InnerPage';
import {lazyPart, type LazyPart} from '../components/lazyPart';
import {Page} from '../components/Page';
import {StartingPlace} from './StartingPlace';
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

const startingLayout = ({children}: {children: ReactNode}): ReactElement => (
  <StartingPlace>{children}</StartingPlace>
);

export function TabSet({tabs}: {tabs: TabEntry[]}): ReactNode {
  const icons = Object.fromEntries(tabs.map(({name, icon}) => [name, icon]));
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={tabBarWith(icons)}>
      {tabs.map(({name, title, component}, index) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{title}}
          layout={index === 0 ? startingLayout : undefined}
        />
      ))}
    </Tabs.Navigator>
  );
}
