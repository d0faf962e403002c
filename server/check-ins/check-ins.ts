import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {CheckIn} from '@boxing-club/contract/subjects/door';
import {compiledOnce} from '../database/compiled';
import {isoMoment, type Query} from '../database/queries';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {CONTACT_COLUMNS, type ContactRow} from '../users/users';

export type CheckInRow = Tables['checkIns'];
export type NamedCheckIn = CheckInRow &
  Pick<CheckIn, 'branchName' | 'passTitle'>;

const PAGE_SIZE = 30;

/** An undone check-in keeps its row, and counts for nothing. */
const selectCheckIns = (db: Db) =>
  db.selectFrom('checkIns').selectAll('checkIns').where('undoneAt', 'is', null);

export const selectNamedCheckIns = (db: Db): Query<'checkIns', NamedCheckIn> =>
  selectCheckIns(db)
    .innerJoin('branches', 'branches.id', 'checkIns.branchId')
    .innerJoin('passes', 'passes.id', 'checkIns.passId')
    .select(['branches.name as branchName', 'passes.title as passTitle'])
    .orderBy('at', 'desc');

export const checkInView = (checkIn: NamedCheckIn): CheckIn => ({
  ...checkIn,
  at: isoMoment(checkIn.at),
});

const checkInRows = compiledOnce(
  (db, {userId, from, until}: {userId: string; from: number; until: number}) =>
    selectCheckIns(db)
      .where('userId', '=', userId)
      .where('at', '>=', from)
      .where('at', '<', until)
      .orderBy('at'),
);

/** At any branch, oldest first. */
export const checkInsOf = (
  db: Db,
  userId: string,
  from: number,
  until: number = Number.MAX_SAFE_INTEGER,
): Promise<CheckInRow[]> => checkInRows(db, {userId, from, until});

interface AttemptOrTime {
  userId: string;
  attemptId: string | null;
  from: number;
  until: number;
}

/** One walk of the member's index, which holds both columns. Undone ones too; oldest first. */
export const checkInsOfAttemptOrTime = compiledOnce(
  (db, {userId, attemptId, from, until}: AttemptOrTime) =>
    db
      .selectFrom('checkIns')
      .selectAll()
      .where('userId', '=', userId)
      .where(({eb, and}) =>
        eb('attemptId', '=', attemptId).or(
          and([eb('at', '>=', from), eb('at', '<', until)]),
        ),
      )
      .orderBy('at'),
);

/** Also an undone one. */
export const checkInById = async (db: Db, id: string): Promise<CheckInRow> =>
  found(
    await db
      .selectFrom('checkIns')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export async function updateCheckIn(
  db: Db,
  id: string,
  changes: Partial<CheckInRow>,
): Promise<void> {
  await db.updateTable('checkIns').set(changes).where('id', '=', id).execute();
}

export const saveCheckIn = compiledOnce((db, checkIn: CheckInRow) =>
  db.insertInto('checkIns').values(checkIn),
);

/** The cursor is the last id of the page before, so a new check-in shifts no page. */
export async function historyPage(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<ReplyOf<'GET /me/checkins'>> {
  let query = selectNamedCheckIns(db)
    .where('checkIns.userId', '=', userId)
    .orderBy('checkIns.id', 'desc');
  if (cursor) {
    const last = await db
      .selectFrom('checkIns')
      .select('at')
      .where(eb => eb.and({id: cursor, userId}))
      .executeTakeFirst();
    const {at} = found(last, 'cursor');
    query = query
      .where('at', '<=', at)
      .where(eb => eb('at', '<', at).or('checkIns.id', '<', cursor));
  }
  const checkIns = await query.limit(PAGE_SIZE + 1).execute();
  const items = checkIns.slice(0, PAGE_SIZE).map(checkInView);
  return {
    items,
    next: checkIns.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
  };
}

export const selectDoorCheckIns = (
  db: Db,
  branchId: string,
  from: number,
): Query<'checkIns', NamedCheckIn & ContactRow> =>
  selectNamedCheckIns(db)
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .select(CONTACT_COLUMNS)
    .where('checkIns.branchId', '=', branchId)
    .where('at', '>=', from);
