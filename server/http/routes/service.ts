import {readClubValue} from '../../database/club-values';
import {outsideContract, type Routes} from '../route';

export const serviceRoutes: Routes = (route, club, app) => {
  route('GET /health', 'anyone', async () => {
    await readClubValue(club.store.read().db, 'formatVersion');
    return {status: 'ok' as const};
  });

  route('GET /club', 'anyone', () => ({
    mobilePayment: club.payments !== null,
    webMapsKey: club.settings.GOOGLE_MAPS_WEB_KEY ?? null,
    privacyUrl: club.settings.PRIVACY_URL ?? null,
    demo: club.demo,
  }));

  // Made once, before the first scan: anyone may ask, and making it costs as much as fifty.
  let description: Buffer;
  app.addHook('onReady', async () => {
    description = Buffer.from(JSON.stringify(app.swagger()));
  });
  app.get('/openapi.json', outsideContract('anyone'), (_request, reply) =>
    reply.type('application/json; charset=utf-8').send(description),
  );
};
