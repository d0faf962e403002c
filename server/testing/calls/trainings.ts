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

const spareSlot = ({branch}: Scene) => ({
  branchId: branch.id,
  weekday: 1 as const,
  startTime: '03:00',
  durationMin: 60,
});

/** Leaves the coach's week with the spare slot, or without it. */
async function withSpareSlot(scene: Scene, wanted: boolean) {
  const {coach} = scene;
  const it = about({id: coach.coachId});
  const spare = spareSlot(scene);
  const isSpare = ({startTime}: {startTime: string}) =>
    startTime === spare.startTime;
  const others = (await coach.call('GET /coaches/:id', it)).slots.filter(
    slot => !isSpare(slot),
  );
  const {slots} = await coach.call('PUT /coaches/:id/slots', {
    ...it,
    body: {slots: wanted ? [...others, spare] : others},
  });
  return {params: {id: coach.coachId, slotId: slots.find(isSpare)?.id ?? ''}};
}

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
  'GET /coach/attendance': scene => [scene.coach, {query: groupKey(scene, 1)}],
  'PUT /coach/absence': async (scene, member) => {
    await seated(scene, member);
    return [
      scene.coach,
      {body: {...groupKey(scene, 1), userId: member.id, absent: false}},
    ];
  },
  'PUT /coaches/:id/slots': async ({coach}) => {
    const it = about({id: coach.coachId});
    return [coach, {...it, body: await coach.call('GET /coaches/:id', it)}];
  },
  'POST /coaches/:id/slots': async scene => [
    scene.coach,
    {...(await withSpareSlot(scene, false)), body: spareSlot(scene)},
  ],
  'PATCH /coaches/:id/slots/:slotId': async scene => [
    scene.coach,
    {...(await withSpareSlot(scene, true)), body: {durationMin: 45}},
  ],
  'DELETE /coaches/:id/slots/:slotId': async scene => [
    scene.coach,
    await withSpareSlot(scene, true),
  ],
} satisfies Recipes;
