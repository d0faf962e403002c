import type {Step} from '../step';

export const PASS_STEPS: Step[] = [];
