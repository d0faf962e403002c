import {browserPermission} from './browserPermission.web';
import type {Coordinates} from './placeTypes';
import {roughFix} from './roughFix';

export type {Coordinates};

/** Never rejects. */
export const askAndLocate = (): Promise<Coordinates | null> =>
  roughFix(navigator.geolocation).catch(() => null);

/** Never prompts and never rejects. */
export const locateIfAllowed = async (): Promise<Coordinates | null> =>
  (await browserPermission('geolocation')) === 'granted'
    ? askAndLocate()
    : null;
