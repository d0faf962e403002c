import type {SelectQueryBuilder} from 'kysely';
import type {Db} from './store';
import type {Tables} from './tables';

export const isoMoment = (moment: number): string =>
  new Date(moment).toISOString();

export const isoMomentOrNull = (moment: number | null): string | null =>
  moment === null ? null : isoMoment(moment);

/** Lets a club-wide query use an index that has the branch before the range. */
export const everyBranchId = (
  db: Db,
): SelectQueryBuilder<Tables, 'branches', {id: string}> =>
  db.selectFrom('branches').select('branches.id');

/** For an update: SQLite scans every table that points to a key which is set, even to itself. */
export const withoutId = <Row extends {id: string}>(
  row: Row,
): Omit<Row, 'id'> => ({
  ...row,
  id: undefined,
});

/** A query that can still be narrowed by the columns of the tables it joins. */
export type Query<Joined extends keyof Tables, Row> = SelectQueryBuilder<
  Tables,
  Joined,
  Row
>;
