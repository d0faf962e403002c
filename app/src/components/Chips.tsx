import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import {ClubText} from './ClubText';
import {ErrorNote} from './ErrorNote';
import {Glyph} from './Glyph';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipsProps<Value> {
  label: string;
  /** The label is then only spoken. */
  bare?: boolean;
  /** A long run of options goes in one row that scrolls sideways. */
  inRow?: boolean;
  options: ChipOption<Value>[];
  /** A list lets several be chosen. */
  chosen: Value | readonly Value[] | null | undefined;
  onPick: (value: Value) => void;
  error?: string | null;
}

/** A choice among a few short options. */
export function Chips<Value extends string | number>({
  label,
  bare = false,
  inRow = false,
  options,
  chosen,
  onPick,
  error,
}: ChipsProps<Value>): ReactNode {
  const several = Array.isArray(chosen);
  const chips = (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      className={`flex-row gap-2 ${inRow ? 'pb-2' : 'flex-wrap'}`}>
      {options.map(option => {
        const on = several
          ? chosen.includes(option.value)
          : chosen === option.value;
        return (
          <Pressable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            onPress={() => onPick(option.value)}
            className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-card border px-4 py-1 active:opacity-70 ${on ? 'border-ink bg-ink' : 'border-line bg-card'}`}>
            {several && on && (
              <Glyph icon={TickCircle} color="inverse" size={16} filled />
            )}
            <ClubText
              kind="small"
              tone={on ? 'inverse' : 'ink'}
              className="shrink">
              {option.label}
            </ClubText>
          </Pressable>
        );
      })}
    </View>
  );
  return (
    <View className="gap-1.5">
      {!bare && (
        <ClubText kind="small" tone="muted" aria-hidden>
          {label}
        </ClubText>
      )}
      {inRow ? <ScrollView horizontal>{chips}</ScrollView> : chips}
      {error ? <ErrorNote text={error} /> : null}
    </View>
  );
}
