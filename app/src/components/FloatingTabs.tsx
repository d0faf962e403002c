import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useArrival} from '../hooks/motion';
import {ClubText} from './ClubText';
import {Glyph} from './Glyph';

const BOTTOM_GAP = 12;
const HEIGHT = 62;
export const TABS_CLEARANCE = HEIGHT + BOTTOM_GAP / 2;

/** Under this width, five tabs leave room for the active one's label alone. */
const ROOMY_WIDTH = 380;

/** No label is wider. */
const LABEL_ROOM = 120;

interface TabProps {
  label: string | undefined;
  icon: Icon | undefined;
  active: boolean;
  onPress: () => void;
}

/** An icon that widens into a labelled pill while its tab is open. */
function Tab({label, icon, active, onPress}: TabProps): ReactNode {
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const maxWidth = useArrival(active).interpolate({
    inputRange: [0, 1],
    outputRange: [0, LABEL_ROOM],
  });
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={onPress}
      className={`h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full active:opacity-70 ${active ? 'shrink bg-ink' : 'bg-transparent'} ${active && roomy ? 'px-4' : 'px-1.5'}`}>
      {icon && (roomy || !active) && (
        <Glyph icon={icon} filled color={active ? 'inverse' : 'muted'} />
      )}
      {active && (
        <Animated.View style={[styles.label, {maxWidth}]}>
          <ClubText kind="tab" tone="inverse" numberOfLines={1}>
            {label}
          </ClubText>
        </Animated.View>
      )}
    </Pressable>
  );
}

interface Props extends BottomTabBarProps {
  icons: Record<string, Icon>;
}

export function FloatingTabs({
  state,
  descriptors,
  navigation,
  insets,
  icons,
}: Props): ReactNode {
  if (state.routes.length === 1) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="absolute left-[18px] right-[18px] flex-row items-center justify-around rounded-full border border-edge bg-panel px-1.5"
      style={[styles.bar, {bottom: insets.bottom + BOTTOM_GAP}]}>
      {state.routes.map(({key, name}, index) => (
        <Tab
          key={key}
          label={descriptors[key]?.options.title}
          icon={icons[name]}
          active={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: HEIGHT, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)'},
  label: {flexShrink: 1},
});
