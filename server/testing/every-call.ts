// One working request for every call of the contract, and who makes it. The
// access test sends each as the wrong people; the benchmark times each.
import {shiftDate} from '@boxing-club/contract/club-time';
import type {ENDPOINTS} from '@boxing-club/contract/endpoints';
import sharp from 'sharp';
import {about, photoForm, type Client, type Sent} from './client';
import type {TestUser} from './users';
import type {Scene} from './scene';

export type ApiCall = keyof typeof ENDPOINTS;
type Prepared<E extends ApiCall> = [by: Client, sent?: Sent<E>];
type Recipe<E extends ApiCall> = (
  scene: Scene,
  member: TestUser,
) => Prepared<E> | Promise<Prepared<E>>;

const smallPhoto = async () =>
  photoForm(
    await sharp({
      create: {width: 60, height: 40, channels: 3, background: 'red'},
    })
      .jpeg()
      .toBuffer(),
  );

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

async function seated({group}: Scene, member: TestUser) {
  await member.call('POST /groups/:id/join', about(group));
  return about(group);
}

async function refundDue({club, branch}: Scene, member: TestUser) {
  const trial = await club.product(branch, {kind: 'trial'});
  const late = await club.order(member, trial, 'mobile');
  await branch.admin.call(
    'POST /orders/:id/confirm',
    about(await club.order(member, trial)),
  );
  club.markPaid(late);
  await club.untilPaid(member, late);
  return about(late);
}

const groupKey = ({group, today}: Scene, days = 0) => ({
  kind: 'group' as const,
  id: group.id,
  date: shiftDate(today, days),
});
const byMember = (_: Scene, member: TestUser): [Client] => [member];
const byStranger = ({club}: Scene): [Client] => [club.stranger];
const byDesk = ({branch}: Scene): [Client, {params: {id: string}}] => [
  branch.admin,
  about(branch),
];

export const EVERY_CALL: {[E in ApiCall]: Recipe<E>} = {
  'GET /health': byStranger,
  'GET /club': byStranger,
  'POST /auth/code': ({club}) => [
    club.stranger,
    {body: {phone: club.newPhone()}},
  ],
  'POST /auth/verify': async ({club}) => {
    const phone = club.newPhone();
    await club.stranger.call('POST /auth/code', {body: {phone}});
    return [club.stranger, {body: {phone, code: club.lastCode(phone)}}];
  },
  'POST /auth/sign-out': byMember,
  'GET /me': byMember,
  'PATCH /me': (_, member) => [member, {body: {firstName: 'Мадина'}}],
  'DELETE /me': byMember,
  'GET /me/pass': byMember,
  'GET /me/checkins': byMember,
  'GET /me/calendar': ({today}, member) => [
    member,
    {query: {month: today.slice(0, 7)}},
  ],
  'GET /me/next-training': byMember,
  'GET /me/orders': byMember,
  'GET /me/notifications': byMember,
  'POST /me/notifications/read': byMember,
  'POST /notifications/token': (_, member) => [
    member,
    {body: {token: member.id}},
  ],

  'GET /branches/:id/door': byDesk,
  'POST /checkins': ({branch}, member) => [
    member,
    {body: {branchId: branch.id, secret: branch.secret, attemptId: member.id}},
  ],
  'POST /checkins/manual': ({branch}, member) => [
    branch.admin,
    {body: {branchId: branch.id, userId: member.id}},
  ],
  'POST /checkins/:id/undo': async ({branch}, member) => [
    branch.admin,
    about((await member.scan(branch)).body.checkIn),
  ],
  'GET /codes/:id': byDesk,
  'POST /codes/:id/rotate': ({owner}) => [owner, about({id: 'club'})],

  'GET /branches': byMember,
  'GET /branches/:id': ({branch}, member) => [member, about(branch)],
  'POST /branches': ({owner, branch: {lat, lng, hours}}) => [
    owner,
    {body: {name: 'Жаңа зал', lat, lng, hours}},
  ],
  'PATCH /branches/:id': ({branch}) => [
    branch.admin,
    {...about(branch), body: {hours: branch.hours}},
  ],
  'POST /branches/:id/photos': async ({branch}) => {
    const [first] = (
      await branch.admin.call('GET /branches/:id', about(branch))
    ).photoUrls;
    const photoId = first?.split('/').pop() ?? 'none';
    await branch.admin.call('DELETE /branches/:id/photos/:photoId', {
      params: {id: branch.id, photoId},
    });
    return [branch.admin, {...about(branch), body: await smallPhoto()}];
  },
  'DELETE /branches/:id/photos/:photoId': async ({branch}) => {
    const {photoUrls} = await branch.admin.call('POST /branches/:id/photos', {
      ...about(branch),
      body: await smallPhoto(),
    });
    return [
      branch.admin,
      {params: {id: branch.id, photoId: photoUrls.at(-1)!.split('/').pop()!}},
    ];
  },
  'GET /branches/:id/products': ({branch}, member) => [member, about(branch)],
  'GET /branches/:id/members': ({branch}, member) => [
    branch.admin,
    {...about(branch), query: {phone: member.phone.slice(-7)}},
  ],
  'GET /branches/:id/orders': byDesk,
  'GET /branches/:id/refunds': byDesk,
  'GET /branches/:id/catalog': byDesk,
  'GET /branches/:id/live-passes': byDesk,

  'POST /products': ({branch, product}) => [branch.admin, {body: product}],
  'PATCH /products/:id': ({branch, product}) => [
    branch.admin,
    {...about(product), body: {priceKzt: 25_000}},
  ],
  'POST /orders': ({product}, member) => [
    member,
    {body: {productId: product.id, method: 'cash'}},
  ],
  'GET /orders/:id': async ({club, product}, member) => [
    member,
    about(await club.order(member, product)),
  ],
  'POST /orders/:id/confirm': async ({club, branch, product}, member) => [
    branch.admin,
    about(await club.order(member, product)),
  ],
  'POST /orders/:id/refunded': async (scene, member) => [
    scene.branch.admin,
    await refundDue(scene, member),
  ],

  'GET /coaches': byMember,
  'GET /coaches/:id': ({coach}, member) => [member, about({id: coach.coachId})],
  'GET /coaches/:id/free-slots': ({coach: {coachId, branchId}}, member) => [
    member,
    {params: {id: coachId}, query: {branchId}},
  ],
  'GET /coach/trainings': ({coach, today}) => [coach, {query: {date: today}}],
  'GET /coach/bookings': ({coach}) => [coach],
  'GET /coach/attendance': scene => [scene.coach, {query: groupKey(scene)}],
  'PUT /coach/absence': async (scene, member) => {
    await seated(scene, member);
    return [
      scene.coach,
      {body: {...groupKey(scene, 1), userId: member.id, absent: true}},
    ];
  },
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
  'PUT /coaches/:id/slots': async ({coach}) => {
    const it = about({id: coach.coachId});
    return [coach, {...it, body: await coach.call('GET /coaches/:id', it)}];
  },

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
  'POST /groups': ({branch, group}) => [branch.admin, {body: group}],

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

  'GET /staff': ({owner}) => [owner],
  'PUT /staff': ({owner, branch}, {phone}) => [
    owner,
    {body: {phone, roles: ['branch_admin'], staffBranchIds: [branch.id]}},
  ],
};

export const API_CALLS = Object.keys(EVERY_CALL) as ApiCall[];

export async function prepareCall(
  scene: Scene,
  call: ApiCall,
): Promise<{by: Client; sent: Sent<any> | undefined}> {
  const [by, sent] = await EVERY_CALL[call](scene, await scene.nextMember());
  return {by, sent};
}
