import type {Compilable, CompiledQuery} from 'kysely';
import type {Db} from './store';

/**
 * For the queries of a check-in, where building one costs more than running it.
 * `build` runs once for each database, on stand-ins for the values, so it must
 * pass them to the query and not look at them.
 */
export function compiledOnce<Given extends object, Row>(
  build: (db: Db, given: Given) => Compilable<Row>,
): (db: Db, given: Given) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, given) => {
    const {adapter} = db.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) {
      const standIns = Object.keys(given).map(name => [name, Symbol(name)]);
      query = build(db, Object.fromEntries(standIns)).compile();
      byDialect.set(adapter, query);
    }
    const parameters = query.parameters.map(value =>
      typeof value === 'symbol'
        ? given[value.description as keyof Given]
        : value,
    );
    const {rows} = await db.executeQuery<Row>({...query, parameters});
    return rows;
  };
}
