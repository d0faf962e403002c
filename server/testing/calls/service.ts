import {byStranger, type Recipes} from './recipe';

export const SERVICE_RECIPES = {
  'GET /health': byStranger,
  'GET /club': byStranger,
} satisfies Recipes;
