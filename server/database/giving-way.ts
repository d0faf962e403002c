import type {KyselyPlugin} from 'kysely';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Scope} from './store';

const turnAfterEachQuery: KyselyPlugin = {
  transformQuery: ({node}) => node,
  transformResult: ({result}) => nextTurn(result),
};

/**
 * SQLite runs on the server's own thread, so a long read holds up the door. In
 * this scope scans go in between the queries. Not for a write, which holds a lock.
 */
export const givingWay = (scope: Scope): Scope => ({
  ...scope,
  db: scope.db.withPlugin(turnAfterEachQuery),
});
