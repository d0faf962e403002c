import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Glyph} from './Glyph';

const LOOKS = {
  soft: {box: 'bg-page', color: 'muted'},
  outline: {box: 'border border-ink', color: 'ink'},
  bare: {box: '', color: 'ink'},
  overCamera: {box: 'bg-night/70', color: 'snow'},
  lit: {box: 'bg-lime', color: 'night'},
} as const;

interface Props {
  label: string;
  icon: Icon;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  /** Shows a dot. The label must say the same in words. */
  marked?: boolean;
}

export function RoundButton({
  label,
  icon,
  onPress,
  look = 'soft',
  marked = false,
}: Props): ReactNode {
  const {box, color} = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${box}`}>
      <Glyph
        icon={icon}
        color={color}
        filled={look === 'soft' || look === 'lit'}
      />
      {marked && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border border-panel bg-error" />
      )}
    </Pressable>
  );
}
