import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {
  isUnlimitedTrial,
  type Product,
} from '@boxing-club/contract/subjects/products';
import {findBranch} from '../branches/branches';
import {newId} from '../database/ids';
import {withoutId} from '../database/queries';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {flag} from '../database/tables/columns';
import {badField, found} from '../errors/refusal';

const productFrom = (row: Tables['products']): Product => ({
  ...row,
  active: row.active === 1,
});

const rowOf = (product: Product): Tables['products'] => ({
  ...product,
  active: flag(product.active),
});

export async function findProduct(
  db: Db,
  id: string,
): Promise<Product | undefined> {
  const row = await db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && productFrom(row);
}

/** Cheapest first, inactive ones included. */
export async function productsAt(db: Db, branchId: string): Promise<Product[]> {
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('branchId', '=', branchId)
    .orderBy('priceKzt')
    .orderBy('id')
    .execute();
  return rows.map(productFrom);
}

export async function createProduct(
  db: Db,
  input: Omit<ParsedOf<'POST /products', 'body'>, 'attemptId'>,
): Promise<Product> {
  found(await findBranch(db, input.branchId), 'branchId');
  const product = {active: true, ...input, id: newId()};
  await db.insertInto('products').values(rowOf(product)).execute();
  return product;
}

/** Orders and passes keep the terms that they were made with. */
export async function editProduct(
  db: Db,
  id: string,
  edits: ParsedOf<'PATCH /products/:id', 'body'>,
): Promise<Product> {
  const before = found(await findProduct(db, id));
  const product = {...before, ...edits, branchId: before.branchId};
  // One that was saved before this rule can still be taken off sale.
  if (product.active && isUnlimitedTrial(product)) {
    throw badField('sessions', 'trial_unlimited');
  }
  await db
    .updateTable('products')
    .set(withoutId(rowOf(product)))
    .where('id', '=', id)
    .execute();
  return product;
}
