import {about} from '../client';
import {byDesk, type Recipes} from './recipe';

export const PRODUCT_RECIPES = {
  'GET /branches/:id/products': ({branch}, member) => [member, about(branch)],
  'GET /branches/:id/catalog': byDesk,
  'POST /products': ({branch, product}) => [branch.admin, {body: product}],
  'PATCH /products/:id': ({branch, product}) => [
    branch.admin,
    {...about(product), body: {priceKzt: 25_000}},
  ],
} satisfies Recipes;
