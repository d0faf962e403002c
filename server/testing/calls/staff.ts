import type {Recipes} from './recipe';

export const STAFF_RECIPES = {
  'GET /staff': ({owner}) => [owner],
  'PUT /staff': ({owner, branch}, {phone}) => [
    owner,
    {body: {phone, roles: ['branch_admin'], staffBranchIds: [branch.id]}},
  ],
} satisfies Recipes;
