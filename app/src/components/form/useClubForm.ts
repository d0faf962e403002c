import type {ListChanges} from '@boxing-club/contract/list-changes';
import {zodResolver} from '@hookform/resolvers/zod';
import {nanoid} from 'nanoid/non-secure';
import {useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {ZodType} from 'zod';
import {refusalIn} from '../../services/api';
import {changesSince, listChangesSince} from './changes';

/** What a save needs beside the form's clean values. */
export interface Submission<Clean> {
  /** For a call that makes a record: the same at each try, so that it makes one. */
  attemptId: string;
  /** For an edit: the fields that were changed here, so that it undoes nobody's work. */
  changes: Partial<Clean>;
  /** The same within a field that has parts, such as the days of `hours`. */
  changesIn: <Name extends keyof Clean>(name: Name) => Partial<Clean[Name]>;
  /** The same within a list of ids. */
  changesInList: (listOf: (values: Clean) => string[]) => ListChanges;
}

export type Save<Clean, Saved> = (
  clean: Clean,
  submission: Submission<Clean>,
) => Promise<Saved>;

export type ClubForm<Typed extends FieldValues, Clean> = UseFormReturn<
  Typed,
  unknown,
  Clean
> & {
  saveWith: <Saved>(save: Save<Clean, Saved>, clean: Clean) => Promise<Saved>;
};

/** A form that checks what was typed with the server's own schema. */
export function useClubForm<
  Typed extends FieldValues,
  Clean extends FieldValues,
>(
  schema: ZodType<Clean, Typed>,
  defaultValues: DefaultValues<Typed>,
): ClubForm<Typed, Clean> {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const [{attemptId, states}] = useState(() => ({
    attemptId: nanoid(),
    // A blank form does not pass its schema; all that is typed is then a change.
    states: [schema.safeParse(defaultValues).data ?? (defaultValues as Clean)],
  }));
  async function saveWith<Saved>(
    save: Save<Clean, Saved>,
    clean: Clean,
  ): Promise<Saved> {
    try {
      return await save(clean, {
        attemptId,
        changes: changesSince(states, clean),
        changesIn: name =>
          changesSince(
            states.map(state => state[name]),
            clean[name],
          ),
        changesInList: listOf =>
          listChangesSince(states.map(listOf), listOf(clean)),
      });
    } catch (error) {
      if (!refusalIn(error)) {
        states.push(clean);
      }
      throw error;
    }
  }
  return {...form, saveWith};
}
