import {shiftDate} from '@boxing-club/contract/club-time';
import {about} from '../client';
import type {Scene} from '../scene';
import {seated} from './groups';
import {byMember, type Recipes} from './recipe';

const groupKey = ({group, today}: Scene, days = 0) => ({
  kind: 'group' as const,
  id: group.id,
  date: shiftDate(today, days),
});

export const TRAINING_RECIPES = {
  'GET /me/calendar': ({today}, member) => [
    member,
    {query: {month: today.slice(0, 7)}},
  ],
  'GET /me/next-training': byMember,
  'GET /coaches/:id/free-slots': ({coach: {coachId, branchId}}, member) => [
    member,
    {params: {id: coachId}, query: {branchId}},
  ],
  'GET /coach/trainings': ({coach, today}) => [coach, {query: {date: today}}],
  'GET /coach/attendance': scene => [scene.coach, {query: groupKey(scene)}],
  'PUT /coach/absence': async (scene, member) => {
    await seated(scene, member);
    return [
      scene.coach,
      {body: {...groupKey(scene, 1), userId: member.id, absent: true}},
    ];
  },
  'PUT /coaches/:id/slots': async ({coach}) => {
    const it = about({id: coach.coachId});
    return [coach, {...it, body: await coach.call('GET /coaches/:id', it)}];
  },
} satisfies Recipes;
