// Kaspi Pay's QR API, key scheme (`r1`), from its guide "Public QR API" 3.9.
import {SECOND} from '@boxing-club/contract/club-time';
import {randomUUID} from 'node:crypto';
import * as z from 'zod';
import type {KaspiSettings, Settings} from '../settings';
import {askProvider} from './provider';

export type PaymentOutcome = 'paid' | 'failed' | 'pending';

export interface NewLink {
  providerRef: string;
  url: string;
  /** Both in milliseconds. */
  life: number;
  askEvery: number;
}

/** Each call rejects, with a message that is safe to log, if it gets no clear answer. */
export interface PaymentProvider {
  createLink(orderId: string, amountKzt: number): Promise<NewLink>;
  outcomeOf(providerRef: string): Promise<PaymentOutcome>;
}

/** With a look at an earlier link first, still under the app's own ten seconds. */
const KASPI_WAIT = 7 * SECOND;

const Envelope = z.object({
  StatusCode: z.number(),
  Data: z.unknown().optional(),
});
const seconds = z
  .number()
  .positive()
  .transform(value => Math.ceil(value * SECOND));
const kaspiId = z.union([z.number(), z.string().min(1)]);

// `ExpireDate` is left alone: the timeout says the same without trusting Kaspi's clock or zone.
const CreatedLink = z.object({
  PaymentId: kaspiId,
  PaymentLink: z.url({protocol: /^https?$/}),
  PaymentBehaviorOptions: z.object({
    StatusPollingInterval: seconds,
    LinkActivationWaitTimeout: seconds,
  }),
});

const TradePoints = z.array(
  z.object({TradePointId: kaspiId, TradePointName: z.string()}),
);
export type TradePoint = z.output<typeof TradePoints>[number];

async function callKaspi<Data>(
  {KASPI_URL, KASPI_API_KEY}: KaspiSettings,
  path: string,
  data: z.ZodType<Data>,
  body?: object,
): Promise<Data> {
  const answer = await askProvider(
    `${KASPI_URL.replace(/\/$/, '')}/${path}`,
    {
      method: body ? 'POST' : 'GET',
      headers: {
        'api-key': KASPI_API_KEY,
        'x-request-id': randomUUID(),
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
    },
    KASPI_WAIT,
  );
  let status = `HTTP ${answer.status}`;
  try {
    const {StatusCode, Data} = Envelope.parse(JSON.parse(answer.text));
    status += `, StatusCode ${StatusCode}`;
    z.literal(0).parse(StatusCode);
    return data.parse(Data);
  } catch {
    throw new Error(`Kaspi gave no usable answer (${status})`);
  }
}

export const listTradePoints = (kaspi: KaspiSettings): Promise<TradePoint[]> =>
  callKaspi(kaspi, 'partner/tradepoints', TradePoints);

export async function registerDevice(
  kaspi: KaspiSettings,
  DeviceId: string,
  {TradePointId}: TradePoint,
): Promise<string> {
  const registered = z.object({DeviceToken: z.string()});
  const {DeviceToken} = await callKaspi(kaspi, 'device/register', registered, {
    DeviceId,
    TradePointId,
  });
  return DeviceToken;
}

/** Null for a club that has not set Kaspi up. */
export function kaspiPayments({
  KASPI_URL,
  KASPI_API_KEY,
  KASPI_DEVICE_TOKEN: DeviceToken,
}: Settings): PaymentProvider | null {
  if (!KASPI_URL || !KASPI_API_KEY || !DeviceToken) {
    return null;
  }
  const kaspi = {KASPI_URL, KASPI_API_KEY};
  return {
    async createLink(ExternalId, Amount) {
      const link = await callKaspi(kaspi, 'qr/create-link', CreatedLink, {
        DeviceToken,
        Amount,
        ExternalId,
      });
      return {
        providerRef: String(link.PaymentId),
        url: link.PaymentLink,
        life: link.PaymentBehaviorOptions.LinkActivationWaitTimeout,
        askEvery: link.PaymentBehaviorOptions.StatusPollingInterval,
      };
    },
    async outcomeOf(providerRef) {
      const path = `payment/status/${encodeURIComponent(providerRef)}`;
      const {Status} = await callKaspi(
        kaspi,
        path,
        z.object({Status: z.string()}),
      );
      return Status === 'Processed'
        ? 'paid'
        : Status === 'Error'
          ? 'failed'
          : 'pending';
    },
  };
}
