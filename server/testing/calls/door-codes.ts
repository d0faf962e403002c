import {about} from '../client';
import {byDesk, type Recipes} from './recipe';

export const DOOR_CODE_RECIPES = {
  'GET /codes/:id': byDesk,
  'POST /codes/:id/rotate': ({owner}) => [owner, about({id: 'club'})],
} satisfies Recipes;
