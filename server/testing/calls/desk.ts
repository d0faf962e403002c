import {about} from '../client';
import {byDesk, type Recipes} from './recipe';

export const DESK_RECIPES = {
  'GET /branches/:id/door': byDesk,
  'POST /branches/:id/refusals/:refusalId/dismiss': async (
    {branch},
    member,
  ) => {
    await member.scan(branch, {secret: 'old'});
    const {open} = await branch.admin.call(
      'GET /branches/:id/door',
      about(branch),
    );
    const refusalId = open.find(({userId}) => userId === member.id)!.id;
    return [branch.admin, {params: {id: branch.id, refusalId}}];
  },
  'GET /branches/:id/members': ({branch}, member) => [
    branch.admin,
    {...about(branch), query: {phone: member.phone.slice(-7)}},
  ],
  'GET /branches/:id/members/:userId': ({branch}, member) => [
    branch.admin,
    {params: {id: branch.id, userId: member.id}},
  ],
} satisfies Recipes;
