import {about} from '../client';
import type {TestUser} from '../users';
import {byDesk, byMember, type Recipes} from './recipe';

const theirPass = async (member: TestUser) =>
  about((await member.call('GET /me/pass')).pass!);

export const PASS_RECIPES = {
  'GET /me/pass': byMember,
  'GET /branches/:id/live-passes': byDesk,
  'GET /passes/:id/statement': async (_, member) => [
    member,
    await theirPass(member),
  ],
  'PATCH /passes/:id': async ({branch}, member) => [
    branch.admin,
    {...(await theirPass(member)), body: {sessionsLeft: 9, note: 'Болел'}},
  ],
  'POST /passes/:id/cancel': async ({branch}, member) => [
    branch.admin,
    {...(await theirPass(member)), body: {note: 'Переезд', refundKzt: 12_000}},
  ],
} satisfies Recipes;
