// Inputs bound by name to the form of the `FormPage` around them.
import {createContext, useContext, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {problemInWords} from '../../text/failures';
import {Chips, type ChipOption} from '../Chips';
import {LabelledInput, type LabelledInputProps} from '../LabelledInput';
import {ToggleRow} from '../ToggleRow';

interface Named {
  name: string;
  label: string;
}

/** Does what the form's Save button does. */
export const SubmitForm = createContext<(() => void) | undefined>(undefined);

interface TextProps extends Named, LabelledInputProps {
  /** Its Enter key saves the form. */
  submits?: boolean;
}

export function FormText({name, submits, ...input}: TextProps): ReactNode {
  const submit = useContext(SubmitForm);
  const {field, fieldState} = useController({name});
  return (
    <LabelledInput
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={submits ? submit : undefined}
      error={fieldState.error && problemInWords(fieldState.error.message)}
      {...input}
    />
  );
}

/** Phones' number pads have no colon; `1900`, `19.00` and `19,00` all work. */
export const FormTime = (props: TextProps): ReactNode => (
  <FormText inputMode="decimal" placeholder="19:00" {...props} />
);

/** One option, or several when the form's value is a list. */
export function FormChips<Value extends string | number>({
  name,
  ...chips
}: Named & {options: ChipOption<Value>[]}): ReactNode {
  const {field, fieldState} = useController({name});
  const chosen: Value | Value[] = field.value;
  const pick = (value: Value): void => {
    if (Array.isArray(chosen)) {
      const others = chosen.filter(each => each !== value);
      field.onChange(chosen.includes(value) ? others : [...others, value]);
    } else {
      field.onChange(value);
    }
  };
  return (
    <Chips
      chosen={chosen}
      onPick={pick}
      error={fieldState.error && problemInWords(fieldState.error.message)}
      {...chips}
    />
  );
}

export function FormToggle({name, label}: Named): ReactNode {
  const {field} = useController({name});
  return <ToggleRow label={label} on={field.value} onChange={field.onChange} />;
}
