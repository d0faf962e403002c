import type {ENDPOINTS} from '@boxing-club/contract/endpoints';
import sharp from 'sharp';
import {about, photoForm, type Client, type Sent} from '../client';
import type {Scene} from '../scene';
import type {TestUser} from '../users';

export type ApiCall = keyof typeof ENDPOINTS;

type Prepared<E extends ApiCall> = [by: Client, sent?: Sent<E>];

export type Recipe<E extends ApiCall> = (
  scene: Scene,
  member: TestUser,
) => Prepared<E> | Promise<Prepared<E>>;

export type Recipes = {[E in ApiCall]?: Recipe<E>};

export const smallPhoto = async () =>
  photoForm(
    await sharp({
      create: {width: 60, height: 40, channels: 3, background: 'red'},
    })
      .jpeg()
      .toBuffer(),
  );

export const byMember = (_: Scene, member: TestUser): [Client] => [member];

export const byStranger = ({club}: Scene): [Client] => [club.stranger];

export const byDesk = ({branch}: Scene): [Client, {params: {id: string}}] => [
  branch.admin,
  about(branch),
];
