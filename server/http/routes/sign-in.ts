import {HOUR, SECOND} from '@boxing-club/contract/club-time';
import {unlessRefused} from '../../errors/refusal';
import {RESEND_WAIT, sendCode, spendCode} from '../../sign-in/codes';
import {endSignIn, startSignIn} from '../../sign-in/tokens';
import {languageOf} from '../../texts/texts';
import {ensureUser, freshCaller, userView} from '../../users/users';
import {bearerToken, limiter} from '../guard';
import type {Routes} from '../route';

export const signInRoutes: Routes = (route, club, app) => {
  const {store, keyed, settings} = club;
  const limitCodes = limiter(app, {
    max: settings.CODES_PER_ADDRESS_HOUR,
    timeWindow: HOUR,
  });

  route('POST /auth/code', 'anyone', async ({body, request}) => {
    await limitCodes(request);
    await sendCode(club, body.phone, body.language ?? languageOf(request));
    return {retryAfterSec: RESEND_WAIT / SECOND};
  });

  route('POST /auth/verify', 'anyone', ({body}) =>
    store
      .write(async scope => {
        const refusal = await spendCode(scope, keyed, body);
        if (refusal) {
          return refusal;
        }
        const userId = await ensureUser(scope, body.phone);
        const user = userView(await freshCaller(scope.db, userId));
        const token = await startSignIn(scope, userId);
        return {token, isNew: user.consentAt === null, roles: user.roles, user};
      })
      .then(unlessRefused),
  );

  route('POST /auth/sign-out', 'signed-in', async ({caller, request}) => {
    await store.writeFor(caller.id, ({db}) =>
      endSignIn(db, bearerToken(request)),
    );
    return {};
  });
};
