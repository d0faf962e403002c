import {randomUUID} from 'node:crypto';
import {about} from '../client';
import type {Scene} from '../scene';
import type {TestUser} from '../users';
import {byDesk, byMember, type Recipes} from './recipe';

async function refundDue({club, branch}: Scene, member: TestUser) {
  const trial = await club.product(branch, {kind: 'trial'});
  const late = await club.order(member, trial, 'mobile');
  await branch.admin.call(
    'POST /orders/:id/confirm',
    about(await club.order(member, trial)),
  );
  club.markPaid(late);
  await club.untilPaid(member, late);
  return about(late);
}

export const ORDER_RECIPES = {
  'GET /me/orders': byMember,
  'GET /branches/:id/orders': byDesk,
  'GET /branches/:id/refunds': byDesk,
  'POST /orders': ({product}, member) => [
    member,
    {body: {productId: product.id, method: 'cash'}},
  ],
  'GET /orders/:id': async ({club, product}, member) => [
    member,
    about(await club.order(member, product)),
  ],
  'POST /orders/:id/confirm': async ({club, branch, product}, member) => [
    branch.admin,
    about(await club.order(member, product)),
  ],
  'POST /orders/:id/cancel': async ({club, product}, member) => [
    member,
    about(await club.order(member, product)),
  ],
  'POST /orders/:id/refunded': async (scene, member) => [
    scene.branch.admin,
    await refundDue(scene, member),
  ],
  'POST /branches/:id/passes': ({club, branch, product}) => [
    branch.admin,
    {
      ...about(branch),
      body: {
        phone: club.newPhone(),
        firstName: 'Серік',
        productId: product.id,
        attemptId: randomUUID(),
      },
    },
  ],
  'GET /branches/:id/takings': byDesk,
} satisfies Recipes;
