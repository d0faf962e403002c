import type {CoachDetail} from '@boxing-club/contract/subjects/trainings';
import {findCoach, slotsOf} from '../coaches/coaches';
import type {Db} from '../database/store';
import {found} from '../errors/refusal';
import {groupViews} from '../groups/groups';

export const coachDetail = async (
  db: Db,
  coachId: string,
  callerId: string,
): Promise<CoachDetail> => ({
  ...found(await findCoach(db, coachId)),
  groups: await groupViews(db, callerId, {coachId, active: 1}),
  slots: await slotsOf(db, coachId),
});
