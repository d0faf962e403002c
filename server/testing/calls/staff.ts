import {about} from '../client';
import type {Recipe, Recipes} from './recipe';

const appointment: Recipe<'PUT /staff'> = ({owner, branch}, {phone}) => [
  owner,
  {body: {phone, roles: ['branch_admin'], staffBranchIds: [branch.id]}},
];

export const STAFF_RECIPES = {
  'GET /staff': ({owner}) => [owner],
  'POST /staff': appointment,
  'PUT /staff': appointment,
  'PATCH /staff/:id': ({owner, branch}, member) => [
    owner,
    {...about(member), body: {branchChanges: {add: [branch.id]}}},
  ],
} satisfies Recipes;
