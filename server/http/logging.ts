// The log holds route patterns and outcomes only. Addresses, queries, headers
// and bodies can carry a phone number, a token or a signature.
import type {FastifyInstance, FastifyServerOptions} from 'fastify';

export const logOptions = (level: string): FastifyServerOptions['logger'] => ({
  level,
  serializers: {
    // A database error's other fields quote the values of the row.
    err: ({name, message, stack = ''}) => ({type: name, message, stack}),
    req: ({method, routeOptions}) => ({method, url: routeOptions?.url}),
  },
});

export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({method, routeOptions}, reply, done) => {
    app.log.info({
      route: `${method} ${routeOptions.url ?? '(unknown)'}`,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}
