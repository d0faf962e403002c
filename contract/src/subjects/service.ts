import * as z from 'zod';
import type {EndpointShape} from '../shapes';

export const SERVICE_CALLS = {
  'GET /health': {reply: z.object({status: z.literal('ok')})},
  'GET /club': {
    reply: z.object({
      mobilePayment: z.boolean(),
      webMapsKey: z.string().nullable(),
      /** The club's privacy policy. */
      privacyUrl: z.string().nullable(),
      demo: z.boolean(),
    }),
  },
} as const satisfies Record<string, EndpointShape>;
