import type {Db} from '../database/store';
import {searchRowsOf, unindexUser} from './search-index';

export const suffixesOf = (phone: string): string[] =>
  searchRowsOf({id: '', phone, firstName: '', lastName: ''}).map(([, row]) =>
    String(row.suffix),
  );

export const unindexPhone = async (
  db: Db,
  id: string,
  _phone: string,
): Promise<void> =>
  unindexUser(
    db,
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );
