import {MINUTE} from '@boxing-club/contract/club-time';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import fastify, {LogController, type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {version} from '../package.json';
import type {Club, ClubSetup} from './club';
import {Refusal} from './errors/refusal';
import {acceptBodies} from './http/bodies';
import {answerError} from './http/errors';
import {guardRoutes} from './http/guard';
import {sendHeaders, stampReply} from './http/headers';
import {logOptions, logRequests} from './http/logging';
import {routeAdder, type Routes} from './http/route';
import {bookingRoutes} from './http/routes/bookings';
import {branchRoutes} from './http/routes/branches';
import {coachRoutes} from './http/routes/coaches';
import {checkInRoutes} from './http/routes/door';
import {deskRoutes} from './http/routes/desk';
import {doorCodeRoutes} from './http/routes/door-codes';
import {groupRoutes} from './http/routes/groups';
import {notificationRoutes} from './http/routes/notices';
import {orderRoutes} from './http/routes/orders';
import {passRoutes} from './http/routes/passes';
import {photoRoutes} from './http/routes/photos';
import {productRoutes} from './http/routes/products';
import {serviceRoutes} from './http/routes/service';
import {signInRoutes} from './http/routes/sign-in';
import {staffRoutes} from './http/routes/staff';
import {trainingRoutes} from './http/routes/trainings';
import {memberRoutes} from './http/routes/users';
import {serveWebApp} from './http/web-app';
import {openClub} from './open-club';

const SUBJECTS: Routes[] = [
  serviceRoutes,
  signInRoutes,
  memberRoutes,
  deskRoutes,
  checkInRoutes,
  doorCodeRoutes,
  passRoutes,
  orderRoutes,
  productRoutes,
  branchRoutes,
  photoRoutes,
  groupRoutes,
  coachRoutes,
  bookingRoutes,
  trainingRoutes,
  notificationRoutes,
  staffRoutes,
];

/** A coach's whole week of slots is the largest JSON body, at about 30 kB. */
const JSON_LIMIT = 128 * 1024;

export interface ClubServer {
  app: FastifyInstance;
  club: Club;
}

/** The whole server, not yet listening. Closing `app` closes the database. */
export async function buildServer(setup: ClubSetup): Promise<ClubServer> {
  const app = fastify({
    logger: logOptions(setup.settings.LOG_LEVEL),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: setup.settings.TRUST_PROXY,
    bodyLimit: JSON_LIMIT,
    requestTimeout: 5 * MINUTE,
    frameworkErrors: (_error, request, reply) => {
      stampReply(reply, setup.clock);
      answerError(new Refusal('not_found'), request, reply);
    },
  });
  const club = await openClub(setup, app.log);
  app.addHook('onClose', () => club.store.close());

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(new Refusal('not_found'), request, reply),
  );
  acceptBodies(app);
  logRequests(app);
  sendHeaders(app, setup);
  await guardRoutes(app, club);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Boxing club', version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });

  SUBJECTS.forEach(addRoutes => addRoutes(routeAdder(app), club, app));
  await serveWebApp(app, setup.assetsDir);
  return {app, club};
}
