import type {Step} from '../step';

export const USER_STEPS: Step[] = [];
