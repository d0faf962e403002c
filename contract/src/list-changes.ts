// An edit of a list of ids that leaves alone what others have put in or taken out.
import * as z from 'zod';
import {idListField} from './fields';

export const ListChanges = z
  .object({add: idListField, remove: idListField})
  .partial();
export type ListChanges = z.infer<typeof ListChanges>;

export const withListChanges = (
  ids: string[],
  {add = [], remove = []}: ListChanges = {},
): string[] =>
  [...new Set([...ids, ...add])].filter(id => !remove.includes(id));
