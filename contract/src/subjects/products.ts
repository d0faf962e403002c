import * as z from 'zod';
import {
  activeField,
  attemptIdField,
  failsWith,
  idField,
  nameField,
  priceField,
  sessionsField,
  validDaysField,
} from '../fields';
import type {EndpointShape} from '../shapes';
import {Group} from './groups';

export const PassKind = z.enum(['membership', 'single', 'trial']);
export type PassKind = z.infer<typeof PassKind>;

export const passTerms = {
  kind: PassKind,
  title: z.string(),
  /** Null means unlimited. */
  sessions: z.number().nullable(),
};

export const Product = z.object({
  id: z.string(),
  branchId: z.string(),
  ...passTerms,
  validDays: z.number(),
  priceKzt: z.number(),
  active: z.boolean(),
});
export type Product = z.infer<typeof Product>;

const ProductFields = z.object({
  branchId: idField,
  kind: PassKind,
  title: nameField,
  priceKzt: priceField,
  sessions: sessionsField.nullable(),
  validDays: validDaysField,
  active: activeField,
});

/** A trial is had once a number, and an unlimited one would be a membership. */
export const isUnlimitedTrial = ({
  kind,
  sessions,
}: Pick<Product, 'kind' | 'sessions'>): boolean =>
  kind === 'trial' && sessions === null;

export const ProductInput = ProductFields.extend({
  attemptId: attemptIdField,
}).refine(product => !isUnlimitedTrial(product), {
  ...failsWith('trial_unlimited'),
  path: ['sessions'],
});

export const PRODUCT_CALLS = {
  'GET /branches/:id/products': {reply: z.array(Product)},
  /** What the branch's admin edits, inactive items included. */
  'GET /branches/:id/catalog': {
    reply: z.object({products: z.array(Product), groups: z.array(Group)}),
  },
  'POST /products': {
    body: ProductInput,
    reply: Product,
  },
  'PATCH /products/:id': {
    body: ProductFields.omit({branchId: true}).partial(),
    reply: Product,
  },
} as const satisfies Record<string, EndpointShape>;
