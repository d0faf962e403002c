// A phone opens the poster in its browser, which cannot send the bearer header.
// The signature covers the secret, so the link dies with a rotation.
import {LANGUAGES} from '@boxing-club/contract/club-rules';
import {MINUTE} from '@boxing-club/contract/club-time';
import {idField} from '@boxing-club/contract/fields';
import * as z from 'zod';
import type {Club} from '../club';
import {postedCode, type PostedCode} from '../door-codes/door-codes';
import {sameSecret} from '../secrets';
import {POSTER_TEXTS} from '../texts/poster';
import {findUser} from '../users/users';
import {administers} from './access';

const LINK_LIFE = 10 * MINUTE;

const LinkQuery = z.object({
  by: idField,
  until: z.coerce.number(),
  signature: z.string(),
});

export function posterLink(
  {keyed, clock}: Club,
  {target, payload}: PostedCode,
  by: string,
): string {
  const until = clock() + LINK_LIFE;
  const signature = keyed('poster', payload, by, until);
  return `/posters/${target}?${new URLSearchParams({by, until: String(until), signature})}`;
}

/** Null for a link that has died, or was never ours. */
export async function codeOfLink(
  {store, keyed}: Club,
  target: string,
  query: unknown,
): Promise<PostedCode | null> {
  const {db, now} = store.read();
  const link = LinkQuery.safeParse(query).data;
  const account = link && (await findUser(db, link.by));
  if (link && account && administers(account, target) && now < link.until) {
    const code = await postedCode(db, target);
    if (
      sameSecret(
        link.signature,
        keyed('poster', code.payload, link.by, link.until),
      )
    ) {
      return code;
    }
  }
  return null;
}

/** A person is looking at the browser's tab, so it gets words and not JSON. */
export const DEAD_LINK_PAGE = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">${LANGUAGES.map(
  language => `<p lang="${language}">${POSTER_TEXTS[language].deadLink}</p>`,
).join('')}`;
