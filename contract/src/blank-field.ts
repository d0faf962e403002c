import * as z from 'zod';

/** A field's rule, for a form in which it may be left empty. */
export const unlessBlank = <Clean>(
  field: z.ZodType<Clean, string | number>,
): z.ZodType<Clean | undefined, string> =>
  z
    .string()
    .transform((text): string | number | undefined => text.trim() || undefined)
    .pipe(field.optional());
