import {about} from '../client';
import {byMember, smallPhoto, type Recipes} from './recipe';

export const BRANCH_RECIPES = {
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
} satisfies Recipes;
