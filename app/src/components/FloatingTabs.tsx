import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ClubText} from './ClubText';
import {Glyph} from './Glyph';

const BOTTOM_GAP = 12;
const HEIGHT = 62;
export const TABS_CLEARANCE = HEIGHT + BOTTOM_GAP / 2;

/** Under this width, five tabs leave room for the active one's label alone. */
const ROOMY_WIDTH = 380;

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
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  if (state.routes.length === 1) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="absolute left-[18px] right-[18px] flex-row items-center justify-around rounded-full border border-edge bg-panel px-2"
      style={[styles.bar, {bottom: insets.bottom + BOTTOM_GAP}]}>
      {state.routes.map(({key, name}, index) => {
        const active = index === state.index;
        const label = descriptors[key]?.options.title;
        const icon = icons[name];
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            className={`h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full active:opacity-70 ${active ? 'shrink bg-ink' : 'bg-transparent'} ${active && roomy ? 'px-4' : 'px-2'}`}>
            {icon && (roomy || !active) && (
              <Glyph icon={icon} filled color={active ? 'inverse' : 'muted'} />
            )}
            {active && (
              <ClubText
                kind="tab"
                tone="inverse"
                numberOfLines={1}
                className="shrink">
                {label}
              </ClubText>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: HEIGHT, boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)'},
});
