import {byMember, type Recipes} from './recipe';

export const NOTICE_RECIPES = {
  'GET /me/notifications': byMember,
  'POST /me/notifications/read': byMember,
  'POST /notifications/token': (_, member) => [
    member,
    {body: {token: member.id}},
  ],
} satisfies Recipes;
