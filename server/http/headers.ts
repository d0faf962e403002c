import {CLOCK_HEADER} from '@boxing-club/contract/club-rules';
import type {FastifyInstance, FastifyReply} from 'fastify';
import helmet from 'helmet';
import type {ClubSetup} from '../club';
import type {Clock} from '../database/store';

/** For a file whose address changes whenever its content does. */
export const CACHE_FOR_EVER = 'public, max-age=31536000, immutable';

const SELF = "'self'";
const GOOGLE_MAPS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
  'https://*.googleusercontent.com',
];

function contentPolicy(withMaps: boolean): Record<string, string[]> {
  const maps = withMaps ? GOOGLE_MAPS : [];
  const mapScripts = withMaps ? ["'unsafe-eval'", 'blob:'] : [];
  return {
    defaultSrc: [SELF],
    scriptSrc: [SELF, "'wasm-unsafe-eval'", ...maps, ...mapScripts],
    frameSrc: [SELF, ...(withMaps ? ['https://*.google.com'] : [])],
    styleSrc: [SELF, "'unsafe-inline'", ...maps],
    imgSrc: [SELF, 'data:', 'blob:', ...maps],
    connectSrc: [SELF, 'data:', 'blob:', ...maps],
    fontSrc: [SELF, ...maps],
    workerSrc: [SELF, 'blob:'],
    objectSrc: ["'none'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  };
}

export function stampReply(reply: FastifyReply, clock: Clock): void {
  reply.header(CLOCK_HEADER, clock());
  reply.header('permissions-policy', 'camera=(self), geolocation=(self)');
  if (!reply.hasHeader('cache-control')) {
    reply.header('cache-control', 'no-store');
  }
}

export function sendHeaders(
  app: FastifyInstance,
  {settings, clock}: ClubSetup,
): void {
  // Made once: Fastify's own plugin for it parses the policy anew on each request.
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: contentPolicy(Boolean(settings.GOOGLE_MAPS_WEB_KEY)),
    },
    // A Maps key is restricted by the page's origin; paths still stay private.
    referrerPolicy: {policy: 'strict-origin'},
  });
  app.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, () => done()),
  );
  app.addHook('onSend', (_request, reply, payload, done) => {
    stampReply(reply, clock);
    done(null, payload);
  });
}
