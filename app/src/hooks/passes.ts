import {PASS_ENDING_DAYS} from '@boxing-club/contract/club-rules';
import {daysBetween} from '@boxing-club/contract/club-time';
import {isLiveOn, livePassesOn} from '@boxing-club/contract/pass-rules';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import {serverToday} from '../store/serverClock';
import {useRead, type Read} from './calls';

export const usePasses = (): Read<'GET /me/pass'> =>
  useRead('GET /me/pass', {});

/** A stored pass may have ended since it was read. */
export const isLive = (pass: Pass): boolean => isLiveOn(pass, serverToday());

/** The passes that admit today, the one that a check-in would use first. */
export const livePasses = (passes: Pass[]): Pass[] =>
  livePassesOn(passes, serverToday());

export const endsSoon = (pass: Pass): boolean =>
  daysBetween(serverToday(), pass.endsAt) <= PASS_ENDING_DAYS;

export const runsOut = (pass: Pass): boolean =>
  endsSoon(pass) || (pass.sessionsLeft !== null && pass.sessionsLeft <= 1);
