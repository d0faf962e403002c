import type {ParsedOf} from '@boxing-club/contract/endpoints';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {Refusal, found} from '../errors/refusal';
import {claimTrial, trialIsUsed} from '../orders/trials';
import type {KeyedHash} from '../secrets';
import {endSignInsOf} from '../sign-in/tokens';
import {changeUser, contactView, findUser, userByPhone} from '../users/users';

interface Move extends ParsedOf<'PUT /members/:id/phone', 'body'> {
  userId: string;
  byUserId: string;
}

export async function moveToNumber(
  {db, now}: Scope,
  keyed: KeyedHash,
  {userId, byUserId, phone, note}: Move,
): Promise<UserContact> {
  const user = found(await findUser(db, userId));
  const moved = contactView(userId, {...user, phone});
  if (user.phone === phone) {
    // A repeat, which must not end a sign-in made with the new number.
    return moved;
  }
  if (await userByPhone(db, phone)) {
    throw new Refusal('phone_taken');
  }
  // A trial is counted by number. The old one stays used, and the new one joins it.
  if (await trialIsUsed(db, keyed, user.phone)) {
    await claimTrial(db, keyed, phone);
  }
  await changeUser(db, user, {phone});
  await endSignInsOf(db, userId);
  await db
    .insertInto('numberMoves')
    .values({id: newId(), userId, byUserId, at: now, note: note ?? null})
    .execute();
  return moved;
}
