import {about} from '../client';
import type {Scene} from '../scene';
import type {TestUser} from '../users';
import type {Recipes} from './recipe';

async function freeSlot({coach: {coachId, branchId}}: Scene, member: TestUser) {
  const slots = await member.call('GET /coaches/:id/free-slots', {
    params: {id: coachId},
    query: {branchId},
  });
  return {coachId, branchId, startsAt: slots.at(-1)!.startsAt};
}

const booked = async (scene: Scene, member: TestUser) =>
  about(
    await member.call('POST /bookings', {body: await freeSlot(scene, member)}),
  );

export const BOOKING_RECIPES = {
  'GET /coach/bookings': ({coach}) => [coach],
  'POST /bookings': async (scene, member) => [
    member,
    {body: await freeSlot(scene, member)},
  ],
  'GET /bookings/:id': async (scene, member) => [
    member,
    await booked(scene, member),
  ],
  'POST /bookings/:id/cancel': async (scene, member) => [
    member,
    await booked(scene, member),
  ],
  'POST /bookings/:id/accept': async (scene, member) => [
    scene.coach,
    await booked(scene, member),
  ],
  'POST /bookings/:id/decline': async (scene, member) => [
    scene.coach,
    await booked(scene, member),
  ],
} satisfies Recipes;
