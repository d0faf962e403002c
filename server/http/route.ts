import {
  DEMO_ENDPOINTS,
  ENDPOINTS,
  type Endpoint,
  type ParamsOf,
  type ParsedOf,
  type ReplyOf,
} from '@boxing-club/contract/endpoints';
import {RefusalBody} from '@boxing-club/contract/refusals';
import type {EndpointShape} from '@boxing-club/contract/shapes';
import type {FastifyInstance, FastifyRequest, FastifySchema} from 'fastify';
import type {Club} from '../club';
import type {UserRecord} from '../users/users';
import type {Access} from './access';
import {callerOf} from './guard';

export interface Call<E extends Endpoint> {
  /** Reading it on a route that is open to anyone is refused. */
  readonly caller: UserRecord;
  params: ParamsOf<E>;
  query: ParsedOf<E, 'query'>;
  body: ParsedOf<E, 'body'>;
  request: FastifyRequest;
}

/** Adds one call of the contract, which gives its schemas and its types. */
export type AddRoute = <E extends Endpoint>(
  endpoint: E,
  access: Access,
  handle: (call: Call<E>) => ReplyOf<E> | Promise<ReplyOf<E>>,
) => void;

/** One subject's routes. `app` is for those that do not answer JSON. */
export type Routes = (
  route: AddRoute,
  club: Club,
  app: FastifyInstance,
) => void;

const SHAPES: Record<Endpoint, EndpointShape> = {
  ...ENDPOINTS,
  ...DEMO_ENDPOINTS,
};

function schemaOf(shape: EndpointShape, access: Access): FastifySchema {
  return {
    ...(shape.query && {querystring: shape.query}),
    ...(shape.body && {body: shape.body}),
    ...(shape.upload && {
      description:
        'The body is multipart/form-data, with the picture in the field `photo`.',
    }),
    security: access === 'anyone' ? [] : [{bearer: []}],
    response: {200: shape.reply, '4xx': RefusalBody},
  };
}

export const routeAdder =
  (app: FastifyInstance): AddRoute =>
  (endpoint, access, handle) => {
    type Asked = Parameters<typeof handle>[0];
    const [method, url] = endpoint.split(' ') as [string, string];
    app.route({
      method,
      url,
      config: {access},
      schema: schemaOf(SHAPES[endpoint], access),
      handler: async request =>
        handle({
          get caller() {
            return callerOf(request);
          },
          params: request.params as Asked['params'],
          query: request.query as Asked['query'],
          body: request.body as Asked['body'],
          request,
        }),
    });
  };

/** For a route outside the contract's table: a file or a page. */
export const outsideContract = (
  access: Access,
): {config: {access: Access}; schema: FastifySchema} => ({
  config: {access},
  schema: {hide: true},
});
