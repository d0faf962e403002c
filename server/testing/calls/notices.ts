import {byMember, type Recipes} from './recipe';

export const NOTICE_RECIPES = {
  'GET /me/notifications': byMember,
  'GET /me/pulse': byMember,
  'POST /me/notifications/read': (_, member) => [
    member,
    {body: {ids: [member.id]}},
  ],
  'POST /notifications/token': (_, member) => [
    member,
    {body: {token: member.id}},
  ],
} satisfies Recipes;
