import type {Arrangements} from './arrange';
import type {Client} from './client';

/** The steps of signing in, one by one. `by` may call another process. */
export function signInSteps(club: Arrangements, by: Client = club.stranger) {
  const verify = (phone: string, code = club.lastCode(phone)) =>
    by.attempt('POST /auth/verify', {body: {phone, code}});
  return {
    /** `forwarded` is what a proxy says of the caller's address. */
    ask: (phone: string, forwarded?: string) =>
      by.attempt('POST /auth/code', {
        body: {phone},
        headers: forwarded ? {'x-forwarded-for': forwarded} : {},
      }),
    verify,
    guess: (phone: string) =>
      verify(phone, club.lastCode(phone) === '000000' ? '111111' : '000000'),
  };
}
