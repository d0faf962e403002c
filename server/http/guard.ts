// Who is calling, and whether they may. Every route passes through here.
import {MINUTE} from '@boxing-club/contract/club-time';
import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Club} from '../club';
import {Refusal} from '../errors/refusal';
import {userOfToken} from '../sign-in/tokens';
import {takingTurns} from '../turns';
import type {UserRecord} from '../users/users';
import type {Access} from './access';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: UserRecord | null;
  }
}

/** Per member, not per address: a gym's members share one Wi-Fi. */
export const CALLS_PER_MINUTE = 1200;
const STRANGERS_IN_LINE = 2000;

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export function callerOf(request: FastifyRequest): UserRecord {
  if (!request.caller) {
    throw new Refusal('signed_out');
  }
  return request.caller;
}

/** Counts a request, by its address unless told otherwise, and refuses past the limit. */
export function limiter(
  app: FastifyInstance,
  options: Parameters<FastifyInstance['createRateLimit']>[0],
): (request: FastifyRequest) => Promise<void> {
  const count = app.createRateLimit(options);
  return async request => {
    const use = await count(request);
    if (!use.isAllowed && use.isExceeded) {
      throw new Refusal('rate_limited', {retryAfterSec: use.ttlInSeconds});
    }
  };
}

export async function guardRoutes(
  app: FastifyInstance,
  club: Club,
): Promise<void> {
  await app.register(rateLimit, {global: false});
  const limitCalls = limiter(app, {
    max: CALLS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => callerOf(request).id,
  });
  app.decorateRequest('caller', null);

  async function identify(request: FastifyRequest): Promise<void> {
    // No id holds NUL, and PostgreSQL would fail on the question.
    if (request.is404 || request.url.split('?', 1)[0]?.includes('%00')) {
      throw new Refusal('not_found');
    }
    const {access} = request.routeOptions.config;
    if (!access) {
      throw new Refusal('forbidden');
    }
    if (access !== 'anyone') {
      request.caller = await userOfToken(club, bearerToken(request));
      await limitCalls(request);
    }
  }

  // One call with no sign-in goes on in each turn of the event loop, so a scan
  // waits for one of them, however many connections bring them.
  const inLine = takingTurns({atOnce: 1, waiting: STRANGERS_IN_LINE});
  app.addHook('onRequest', request =>
    identify(request).finally(() => request.caller ?? inLine(nextTurn)),
  );

  // Before validation, so that someone with no right to a call learns nothing from it.
  app.addHook('preValidation', async request => {
    const {access} = request.routeOptions.config;
    if (typeof access === 'function') {
      const params = request.params as Record<string, string>;
      const ask = {scope: club.store.read(), params, body: request.body};
      if (!(await access(callerOf(request), ask))) {
        throw new Refusal('forbidden');
      }
    }
  });
}
