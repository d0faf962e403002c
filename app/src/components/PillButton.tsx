import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {usePalette} from '../hooks/palette';
import {ClubText, type Tone} from './ClubText';
import {Glyph} from './Glyph';

const LOOKS = {
  main: {box: 'border-ink bg-ink', tone: 'inverse'},
  outline: {box: 'border-ink bg-transparent', tone: 'ink'},
  quiet: {box: 'border-transparent bg-transparent', tone: 'muted'},
  danger: {box: 'border-bad bg-transparent', tone: 'bad'},
} satisfies Record<string, {box: string; tone: Tone}>;

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: Icon;
  /** For a button inside a card or a row. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  look = 'main',
  icon,
  small = false,
  busy = false,
  disabled = false,
  className = '',
}: PillButtonProps): ReactNode {
  const {box, tone} = LOOKS[look];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card border py-2 active:opacity-70 ${box} ${small ? 'min-h-11 px-4' : 'min-h-12 px-5'} ${disabled ? 'opacity-40' : ''} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Glyph icon={icon} color={tone} size={20} />
      )}
      <ClubText
        kind={small ? 'small' : 'label'}
        tone={tone}
        centred
        className="shrink">
        {label}
      </ClubText>
    </Pressable>
  );
}
