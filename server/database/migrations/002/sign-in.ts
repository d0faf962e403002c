import type {Step} from '../step';

export const SIGN_IN_STEPS: Step[] = [];
