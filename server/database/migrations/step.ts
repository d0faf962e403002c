import type {Scope} from '../store';

/** An SQL statement that both databases take, or work that SQL alone cannot do. */
export type Step = string | ((scope: Scope) => Promise<unknown>);
