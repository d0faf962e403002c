// A phone opens the poster in its browser, which cannot send the bearer header.
// The signature covers the secret, so the link dies with a rotation.
import {MINUTE} from '@boxing-club/contract/club-time';
import {idField} from '@boxing-club/contract/fields';
import * as z from 'zod';
import type {Club} from '../club';
import {postedCode, type PostedCode} from '../door-codes/door-codes';
import {Refusal} from '../errors/refusal';
import {sameSecret} from '../secrets';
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

export async function codeOfLink(
  {store, keyed}: Club,
  target: string,
  query: unknown,
): Promise<PostedCode> {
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
  throw new Refusal(
    'forbidden',
    {},
    'This link no longer works; open the poster from the app again',
  );
}
