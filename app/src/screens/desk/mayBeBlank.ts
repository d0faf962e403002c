import * as z from 'zod';

export const unlessBlank = <Clean>(
  field: z.ZodType<Clean, string | number>,
): z.ZodType<Clean | undefined, string> =>
  z
    .string()
    .transform((text): string | number | undefined => text.trim() || undefined)
    .pipe(field.optional());
