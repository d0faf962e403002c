// The parts from which the subjects describe their records and calls.
import * as z from 'zod';

export const dateText = z.string().meta({format: 'date'});

export const momentText = z.string().meta({format: 'date-time'});

export const timeText = z.string().meta({examples: ['19:00']});

export const memberAtBranch = {
  id: z.string(),
  userId: z.string(),
  branchId: z.string(),
  branchName: z.string(),
};

export interface EndpointShape {
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with the picture in the field `photo`. */
  upload?: true;
  reply: z.ZodType;
}

export const Nothing = z.object({});
