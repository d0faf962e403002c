import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import {normalizeIP} from '@fastify/rate-limit';
import {RESEND_WAIT, sendCode} from '../../sign-in/sending';
import {endSignIn} from '../../sign-in/tokens';
import {verifyCode} from '../../sign-in/verifying';
import {languageOf} from '../../texts/texts';
import {CALLS_PER_MINUTE, bearerToken, limiter} from '../guard';
import type {Routes} from '../route';

export const signInRoutes: Routes = (route, club, app) => {
  const {store, settings} = club;
  // Far above any gym's Wi-Fi. It bounds what the limits on texts leave out, such as failed sends.
  const limitTries = limiter(app, {
    max: Math.max(CALLS_PER_MINUTE, settings.CODES_PER_ADDRESS_HOUR),
    timeWindow: MINUTE,
  });

  route('POST /auth/code', 'anyone', async ({body, request}) => {
    await limitTries(request);
    await sendCode(club, {
      phone: body.phone,
      language: body.language ?? languageOf(request),
      // One IPv6 customer holds a whole /64.
      address: normalizeIP(request.ip),
    });
    return {retryAfterSec: RESEND_WAIT / SECOND};
  });

  route('POST /auth/verify', 'anyone', async ({body, request}) => {
    await limitTries(request);
    return verifyCode(club, body);
  });

  route('POST /auth/sign-out', 'signed-in', async ({caller, request}) => {
    await store.writeFor(caller.id, ({db}) =>
      endSignIn(db, bearerToken(request)),
    );
    return {};
  });
};
