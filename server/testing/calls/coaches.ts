import {about} from '../client';
import {byMember, smallPhoto, type Recipes} from './recipe';

export const COACH_RECIPES = {
  'GET /coaches': byMember,
  'GET /coaches/:id': ({coach}, member) => [member, about({id: coach.coachId})],
  'GET /coaches/:id/record': ({owner, coach}) => [
    owner,
    about({id: coach.coachId}),
  ],
  'POST /coaches': ({owner, branch}, {phone}) => [
    owner,
    {body: {phone, displayName: 'Асқар', bio: '', branchIds: [branch.id]}},
  ],
  'PATCH /coaches/:id': ({owner, coach}) => [
    owner,
    {params: {id: coach.coachId}, body: {bio: 'Тренер'}},
  ],
  'POST /coaches/:id/photo': async ({owner, coach}) => [
    owner,
    {params: {id: coach.coachId}, body: await smallPhoto()},
  ],
} satisfies Recipes;
