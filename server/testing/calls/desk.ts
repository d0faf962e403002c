import {about} from '../client';
import {byDesk, type Recipes} from './recipe';

export const DESK_RECIPES = {
  'GET /branches/:id/door': byDesk,
  'GET /branches/:id/members': ({branch}, member) => [
    branch.admin,
    {...about(branch), query: {phone: member.phone.slice(-7)}},
  ],
} satisfies Recipes;
