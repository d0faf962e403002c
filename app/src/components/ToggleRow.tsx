import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {ClubText} from './ClubText';

interface Props {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row can be tapped. */
export function ToggleRow({
  label,
  on,
  onChange,
  disabled = false,
}: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}>
      <ClubText kind="label" className="flex-1">
        {label}
      </ClubText>
      <View
        className={`h-8 w-14 justify-center rounded-full border border-muted px-1 ${on ? 'items-end bg-lime' : 'items-start bg-page'}`}>
        <View
          className={`h-6 w-6 rounded-full ${on ? 'bg-night' : 'bg-muted'}`}
        />
      </View>
    </Pressable>
  );
}
