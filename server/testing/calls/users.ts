import {about} from '../client';
import {byMember, type Recipes} from './recipe';

export const USER_RECIPES = {
  'GET /me': byMember,
  'PATCH /me': (_, member) => [member, {body: {firstName: 'Мадина'}}],
  'DELETE /me': byMember,
  'PUT /members/:id/phone': ({club, owner}, member) => [
    owner,
    {...about(member), body: {phone: club.newPhone()}},
  ],
} satisfies Recipes;
