import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {ClubText, type Tone} from './ClubText';
import {Glyph} from './Glyph';
import {WrappingColumn} from './WrappingColumn';

const SURFACE = 'rounded-card border border-edge bg-card p-4';

export function Card({children}: {children: ReactNode}): ReactNode {
  return <View className={`gap-3 ${SURFACE}`}>{children}</View>;
}

interface LinkCardProps {
  title: string;
  /** Lines under the title. */
  lines?: (string | false | null | undefined)[];
  icon?: Icon;
  /** A picture in the icon's place. */
  lead?: ReactNode;
  /** More under the lines. */
  children?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A card that leads somewhere. */
export function LinkCard({
  title,
  lines = [],
  icon,
  lead,
  children,
  disabled,
  onPress,
}: LinkCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 active:opacity-70 ${SURFACE} ${disabled ? 'opacity-40' : ''}`}>
      <View className="flex-1 flex-row flex-wrap items-center gap-3">
        {icon ? (
          <View className="h-11 w-11 items-center justify-center rounded-full bg-page">
            <Glyph icon={icon} filled size={22} />
          </View>
        ) : (
          lead
        )}
        <WrappingColumn>
          <ClubText kind="label">{title}</ClubText>
          {lines.filter(Boolean).map((line, index) => (
            <ClubText key={index} kind="small" tone="muted">
              {line}
            </ClubText>
          ))}
          {children}
        </WrappingColumn>
      </View>
      <Glyph icon={ArrowRight2} color="muted" size={18} />
    </Pressable>
  );
}

interface FactRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value. The value drops to its own line when both do not fit. */
export function FactRow({label, value, tone}: FactRowProps): ReactNode {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <ClubText tone="muted">{label}</ClubText>
      <ClubText kind="label" tone={tone}>
        {value}
      </ClubText>
    </View>
  );
}
