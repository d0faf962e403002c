import {byMember, type Recipes} from './recipe';

export const USER_RECIPES = {
  'GET /me': byMember,
  'PATCH /me': (_, member) => [member, {body: {firstName: 'Мадина'}}],
  'DELETE /me': byMember,
} satisfies Recipes;
