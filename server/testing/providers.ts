// A loopback SMS gateway and the Kaspi stand-in, in the test's own process.
import fastify from 'fastify';
import {
  addKaspiStandIn,
  standInSettings,
  type KaspiStandIn,
} from '../demo/kaspi-stand-in';
import {acceptBodies} from '../http/bodies';

export interface Providers {
  sms: {
    sent: Array<{phone: string; text: string}>;
    down: boolean;
    /** It sends the text, and then drops the connection or says nothing. */
    fault?: 'cut' | 'silent';
  };
  kaspi: KaspiStandIn;
  /** What a server needs to reach them. */
  settings: Record<string, string>;
  close(): Promise<void>;
}

export const SMS_PASSWORD = 'gateway-password';

export async function startProviders(): Promise<Providers> {
  const app = fastify({forceCloseConnections: true});
  const sms: Providers['sms'] = {sent: [], down: false};
  acceptBodies(app);
  const kaspi = addKaspiStandIn(app);
  app.get<{Querystring: {to: string; text: string}}>(
    '/sms',
    ({query}, reply) => {
      if (!sms.down) {
        sms.sent.push({phone: query.to, text: query.text});
      }
      if (sms.fault === 'cut') {
        reply.raw.destroy();
      }
      return sms.fault
        ? reply.hijack()
        : reply.code(sms.down ? 503 : 200).send('accepted');
    },
  );
  const origin = await app.listen({host: '127.0.0.1', port: 0});
  return {
    sms,
    kaspi,
    settings: {
      SMS_URL: `${origin}/sms?password=${SMS_PASSWORD}&to={phone}&text={text}`,
      SMS_SUCCESS: '^accepted$',
      ...standInSettings(origin),
    },
    close: () => app.close(),
  };
}
