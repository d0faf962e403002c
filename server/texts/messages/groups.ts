import type {Messages} from './wording';

export const GROUP_MESSAGES = {} satisfies Messages;
