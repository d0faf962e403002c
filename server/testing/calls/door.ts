import {about} from '../client';
import {byMember, type Recipes} from './recipe';

export const DOOR_RECIPES = {
  'GET /me/checkins': byMember,
  'POST /checkins': ({branch}, member) => [
    member,
    {body: {branchId: branch.id, secret: branch.secret, attemptId: member.id}},
  ],
  'POST /checkins/manual': ({branch}, member) => [
    branch.admin,
    {body: {branchId: branch.id, userId: member.id}},
  ],
  'GET /attempts/:id': async ({branch}, member) => {
    await member.scan(branch, {attemptId: member.id});
    return [member, about(member)];
  },
  'GET /checkins/:id': async ({branch}, member) => [
    member,
    about((await member.scan(branch)).body.checkIn),
  ],
  'POST /checkins/:id/undo': async ({branch}, member) => [
    branch.admin,
    about((await member.scan(branch)).body.checkIn),
  ],
} satisfies Recipes;
