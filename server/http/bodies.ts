import type {FastifyInstance} from 'fastify';
import {badField} from '../errors/refusal';

/** An empty body is no body, whatever type a client's library labels it with. */
export function acceptBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) =>
      text === '' ? done(null) : parseJson(request, text, done),
  );
  app.addContentTypeParser<string>(
    '*',
    {parseAs: 'string'},
    (_request, text, done) =>
      done(text === '' ? null : badField('content-type', 'invalid')),
  );
}
