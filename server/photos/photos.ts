import {MAX_BRANCH_PHOTOS} from '@boxing-club/contract/club-rules';
import type {Db} from '../database/store';
import {Refusal} from '../errors/refusal';
import {newSecret} from '../secrets';

export const photoUrl = (id: string): string => `/photos/${id}`;

/** Photos are public, so their ids cannot be guessed. */
async function savePhoto(
  db: Db,
  jpeg: Buffer,
  branchId: string | null,
  position: number,
): Promise<string> {
  const id = newSecret();
  await db
    .insertInto('photos')
    .values({id, branchId, position, jpeg})
    .execute();
  return id;
}

export async function addBranchPhoto(
  db: Db,
  branchId: string,
  jpeg: Buffer,
): Promise<void> {
  const photos = await db
    .selectFrom('photos')
    .select('position')
    .where('branchId', '=', branchId)
    .execute();
  if (photos.length >= MAX_BRANCH_PHOTOS) {
    throw new Refusal('too_many_photos');
  }
  await savePhoto(
    db,
    jpeg,
    branchId,
    Math.max(0, ...photos.map(photo => photo.position)) + 1,
  );
}

/** Null removes it. */
export async function setCoachPhoto(
  db: Db,
  coach: {id: string; photoId: string | null},
  jpeg: Buffer | null,
): Promise<void> {
  const photoId = jpeg && (await savePhoto(db, jpeg, null, 0));
  await db
    .updateTable('coaches')
    .set({photoId})
    .where('id', '=', coach.id)
    .execute();
  await db.deleteFrom('photos').where('id', '=', coach.photoId).execute();
}
