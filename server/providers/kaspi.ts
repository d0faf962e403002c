// Kaspi Pay's QR API, key scheme (`r1`), from its guide "Public QR API" 3.9.
import {SECOND} from '@boxing-club/contract/club-time';
import {randomUUID} from 'node:crypto';
import * as z from 'zod';
import type {KaspiSettings, Settings} from '../settings';
import {askProvider} from './provider';

/** `unopened` is the provider's word that nobody is paying; `pending` is any other answer that is not final. */
export type PaymentOutcome = 'paid' | 'failed' | 'unopened' | 'pending';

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

/** Under the app's own ten seconds. */
const KASPI_WAIT = 7 * SECOND;

const NO_SUCH_PAYMENT = -1601;

const OUTCOMES = new Map<string, PaymentOutcome>([
  ['Processed', 'paid'],
  ['Error', 'failed'],
  ['QrTokenCreated', 'unopened'],
]);

class UnusableAnswer extends Error {
  constructor(
    httpStatus: number,
    readonly statusCode: number | undefined,
  ) {
    const code = statusCode === undefined ? '' : `, StatusCode ${statusCode}`;
    super(`Kaspi gave no usable answer (HTTP ${httpStatus}${code})`);
  }
}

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

const PaymentStatus = z.object({Status: z.string()});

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
  let statusCode: number | undefined;
  try {
    const {StatusCode, Data} = Envelope.parse(JSON.parse(answer.text));
    statusCode = StatusCode;
    z.literal(0).parse(StatusCode);
    return data.parse(Data);
  } catch {
    throw new UnusableAnswer(answer.status, statusCode);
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
      try {
        const {Status} = await callKaspi(kaspi, path, PaymentStatus);
        return OUTCOMES.get(Status) ?? 'pending';
      } catch (error) {
        // Kaspi is up and has answered, though the answer settles nothing.
        if (
          error instanceof UnusableAnswer &&
          error.statusCode === NO_SUCH_PAYMENT
        ) {
          return 'pending';
        }
        throw error;
      }
    },
  };
}
