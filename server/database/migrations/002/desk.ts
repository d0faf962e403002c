import type {Step} from '../step';

export const DESK_STEPS: Step[] = [];
