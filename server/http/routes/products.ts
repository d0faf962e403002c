import {findBranch} from '../../branches/branches';
import {createOnce} from '../../database/attempts';
import {found} from '../../errors/refusal';
import {trialIsUsed} from '../../orders/trials';
import {
  createProduct,
  editProduct,
  findProduct,
  productsAt,
} from '../../products/products';
import {ownOrClubAdminOf, bodyBranch, linked} from '../access';
import type {Routes} from '../route';

export const productRoutes: Routes = (route, {store, keyed}) => {
  route('GET /branches/:id/products', 'signed-in', async ({caller, params}) => {
    const {db} = store.read();
    const branch = found(await findBranch(db, params.id));
    const hadTrial = await trialIsUsed(db, keyed, caller.phone);
    const products = branch.active ? await productsAt(db, branch.id) : [];
    return products.filter(
      ({active, kind}) => active && !(kind === 'trial' && hadTrial),
    );
  });

  route('POST /products', ownOrClubAdminOf(bodyBranch), call =>
    store.write(async scope => {
      const {db} = scope;
      const id = await createOnce(scope, call, {
        kind: 'product',
        create: async input => (await createProduct(db, input)).id,
        revise: (made, input) => editProduct(db, made, input),
      });
      return found(await findProduct(db, id));
    }),
  );

  route(
    'PATCH /products/:id',
    ownOrClubAdminOf(linked('products', 'branchId')),
    ({params, body}) => store.write(({db}) => editProduct(db, params.id, body)),
  );
};
