import type {Step} from '../step';

export const ORDER_STEPS: Step[] = [];
