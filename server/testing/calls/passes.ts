import {byDesk, byMember, type Recipes} from './recipe';

export const PASS_RECIPES = {
  'GET /me/pass': byMember,
  'GET /branches/:id/live-passes': byDesk,
} satisfies Recipes;
