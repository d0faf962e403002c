import type {Step} from '../step';

export const NOTICE_STEPS: Step[] = [];
