// Bookings already made stay as they are, whatever becomes of their slot.
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {
  MAX_SLOTS,
  slotsClash,
  type CoachSlot,
} from '@boxing-club/contract/subjects/trainings';
import {findCoach, requireWorksAt, slotsOf} from '../coaches/coaches';
import {newId} from '../database/ids';
import {withoutId} from '../database/queries';
import type {Db} from '../database/store';
import {badField, found} from '../errors/refusal';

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

async function requireRoomFor(db: Db, slot: CoachSlot): Promise<void> {
  requireWorksAt(found(await findCoach(db, slot.coachId)), slot.branchId);
  const others = (await slotsOf(db, slot.coachId)).filter(
    ({id}) => id !== slot.id,
  );
  if (others.some(other => slotsClash(slot, other))) {
    throw badField('startTime', 'slots_overlap');
  }
  if (others.length >= MAX_SLOTS) {
    throw badField('startTime', 'too_many');
  }
}

export async function addSlot(
  db: Db,
  coachId: string,
  input: Omit<CoachSlot, 'id' | 'coachId'>,
): Promise<string> {
  const slot = {...input, id: newId(), coachId};
  await requireRoomFor(db, slot);
  await db.insertInto('coachSlots').values(slot).execute();
  return slot.id;
}

export async function editSlot(
  db: Db,
  coachId: string,
  slotId: string,
  edits: ParsedOf<'PATCH /coaches/:id/slots/:slotId', 'body'>,
): Promise<void> {
  const slots = await slotsOf(db, coachId);
  const slot = {...found(slots.find(({id}) => id === slotId)), ...edits};
  await requireRoomFor(db, slot);
  await db
    .updateTable('coachSlots')
    .set(withoutId(slot))
    .where('id', '=', slotId)
    .execute();
}

/** One that is gone already is no failure: the reply to its removal may have been lost. */
export async function removeSlot(
  db: Db,
  coachId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('coachSlots')
    .where(eb => eb.and({id, coachId}))
    .execute();
}
