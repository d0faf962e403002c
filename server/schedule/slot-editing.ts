import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {findCoach, requireWorksAt} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Db} from '../database/store';
import {found} from '../errors/refusal';

/** Bookings already made stay as they are. */
export async function replaceSlots(
  db: Db,
  coachId: string,
  {slots}: ParsedOf<'PUT /coaches/:id/slots', 'body'>,
): Promise<void> {
  const coach = found(await findCoach(db, coachId));
  slots.forEach(slot => requireWorksAt(coach, slot.branchId));
  await db.deleteFrom('coachSlots').where('coachId', '=', coachId).execute();
  if (slots.length > 0) {
    await db
      .insertInto('coachSlots')
      .values(slots.map(slot => ({...slot, id: newId(), coachId})))
      .execute();
  }
}
