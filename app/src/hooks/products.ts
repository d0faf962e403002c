import {useRead, useWrite, type Read, type Write} from './calls';

export const useProductsOnSale = (
  id: string,
): Read<'GET /branches/:id/products'> =>
  useRead('GET /branches/:id/products', {id});

export const useCatalog = (id: string): Read<'GET /branches/:id/catalog'> =>
  useRead('GET /branches/:id/catalog', {id});

export const useAddProduct = (): Write<'POST /products'> =>
  useWrite('POST /products');

export const useEditProduct = (): Write<'PATCH /products/:id'> =>
  useWrite('PATCH /products/:id');
