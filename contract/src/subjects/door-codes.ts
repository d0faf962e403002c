import * as z from 'zod';
import type {EndpointShape} from '../shapes';

export const PrintableCode = z.object({
  payload: z.string(),
  /** The QR code as a PNG data URL. */
  image: z.string(),
  /** A path that opens the poster without a header, for ten minutes. */
  posterUrl: z.string(),
});
export type PrintableCode = z.infer<typeof PrintableCode>;

export const DOOR_CODE_CALLS = {
  'GET /codes/:id': {reply: PrintableCode},
  'POST /codes/:id/rotate': {reply: PrintableCode},
} as const satisfies Record<string, EndpointShape>;
