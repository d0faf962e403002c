import type {Language} from '@boxing-club/contract/club-rules';
import {kk} from '../../translations/kk';
import {ru} from '../../translations/ru';

/** The texts that the app starts with. A phone has them all at hand. */
export const FIRST_TEXTS: Record<Language, object> = {ru, kk};
