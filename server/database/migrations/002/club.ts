import type {Step} from '../step';

export const CLUB_STEPS: Step[] = [];
