import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {extname, join} from 'node:path';
import {CACHE_FOR_EVER} from './headers';
import {outsideContract} from './route';

const HASHED_NAME = /(^|[./-])[0-9a-f]{8,}\./;

/** Serves the web build under `/app/`. The API works without one. */
export async function serveWebApp(
  app: FastifyInstance,
  assetsDir: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(assetsDir, 'web'),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  for (const url of ['/', '/app']) {
    app.get(url, outsideContract('anyone'), (_request, reply) =>
      reply.redirect('/app/'),
    );
  }
  app.get<{Params: {'*': string}}>(
    '/app/*',
    {
      ...outsideContract('anyone'),
      onSend: async (request, reply) => {
        if (reply.statusCode < 400) {
          const hashed = HASHED_NAME.test(request.params['*']);
          reply.header('cache-control', hashed ? CACHE_FOR_EVER : 'no-cache');
        }
      },
    },
    ({params}, reply) => {
      // A path with no extension is one of the app's screens, not a file.
      const file = extname(params['*']) ? params['*'] : 'index.html';
      return reply.header('vary', 'accept-encoding').sendFile(file);
    },
  );
}
