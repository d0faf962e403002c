import {about} from '../client';
import type {Scene} from '../scene';
import type {TestUser} from '../users';
import type {Recipes} from './recipe';

export async function seated({group}: Scene, member: TestUser) {
  await member.call('POST /groups/:id/join', about(group));
  return about(group);
}

export const GROUP_RECIPES = {
  'GET /groups/:id': ({group}, member) => [member, about(group)],
  'PATCH /groups/:id': ({branch, group}) => [
    branch.admin,
    {...about(group), body: {durationMin: 60}},
  ],
  'POST /groups/:id/join': ({group}, member) => [member, about(group)],
  'POST /groups/:id/leave': async (scene, member) => [
    member,
    await seated(scene, member),
  ],
  'GET /groups/:id/members': ({branch, group}) => [branch.admin, about(group)],
  'DELETE /groups/:id/members/:userId': async (scene, member) => [
    scene.branch.admin,
    {params: {...(await seated(scene, member)).params, userId: member.id}},
  ],
  'POST /groups': async ({club, branch, group}) => {
    const {coachId} = await club.coach(branch, {times: []});
    return [branch.admin, {body: {...group, coachId}}];
  },
} satisfies Recipes;
