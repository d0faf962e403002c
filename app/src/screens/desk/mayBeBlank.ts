import * as z from 'zod';

/** The rule of a field that may be left empty. */
export const mayBeBlank = <Clean, Typed>(
  field: z.ZodType<Clean, Typed>,
): z.ZodType<Clean | undefined, string> =>
  z
    .string()
    .transform(text => (text.trim() ? (text as Typed) : undefined))
    .pipe(field);
