import type {Messages} from './wording';

export const PASS_MESSAGES = {} satisfies Messages;
