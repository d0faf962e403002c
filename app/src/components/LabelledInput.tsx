import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {usePalette} from '../hooks/palette';
import {ClubText} from './ClubText';
import {ErrorNote} from './ErrorNote';

export interface LabelledInputProps extends TextInputProps {
  label: string;
  /** For a field whose label makes sense only beside its neighbours. */
  spokenLabel?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function LabelledInput({
  label,
  spokenLabel = label,
  error,
  onBlur,
  ...rest
}: LabelledInputProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const restingBorder = error ? 'border-bad' : 'border-line';
  return (
    <View className="gap-1.5">
      <ClubText kind="small" tone="muted" aria-hidden>
        {label}
      </ClubText>
      <TextInput
        aria-label={spokenLabel}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-field border bg-card px-4 py-2 font-regular text-[1rem] text-ink ${rest.multiline ? 'min-h-24 align-top' : 'min-h-12'} ${focused && !error ? 'border-ink' : restingBorder}`}
        {...rest}
      />
      {error ? <ErrorNote text={error} /> : null}
    </View>
  );
}
