import {byMember, type Recipes} from './recipe';

export const SIGN_IN_RECIPES = {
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
} satisfies Recipes;
