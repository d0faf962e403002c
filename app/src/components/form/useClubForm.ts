import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {ZodType} from 'zod';

export type ClubForm<Typed extends FieldValues, Clean> = UseFormReturn<
  Typed,
  unknown,
  Clean
>;

/** A form that checks what was typed with the server's own schema. */
export const useClubForm = <
  Typed extends FieldValues,
  Clean extends FieldValues,
>(
  schema: ZodType<Clean, Typed>,
  defaultValues: DefaultValues<Typed>,
): ClubForm<Typed, Clean> =>
  useForm({resolver: zodResolver(schema), defaultValues});
