import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {CheckIn} from '@boxing-club/contract/models';
import {compiledOnce} from '../database/compiled';
import {isoMoment, type Query} from '../database/queries';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {PERSON_COLUMNS, type Contact} from '../users/users';

export type VisitRow = Tables['checkIns'];
export type NamedVisit = VisitRow & Pick<CheckIn, 'branchName' | 'passTitle'>;

const PAGE_SIZE = 30;

/** An undone check-in keeps its row, and counts for nothing. */
const selectVisits = (db: Db) =>
  db.selectFrom('checkIns').selectAll('checkIns').where('undoneAt', 'is', null);

export const selectNamedVisits = (db: Db): Query<'checkIns', NamedVisit> =>
  selectVisits(db)
    .innerJoin('branches', 'branches.id', 'checkIns.branchId')
    .innerJoin('passes', 'passes.id', 'checkIns.passId')
    .select(['branches.name as branchName', 'passes.title as passTitle'])
    .orderBy('at', 'desc');

export const visitView = (visit: NamedVisit): CheckIn => ({
  ...visit,
  at: isoMoment(visit.at),
});

const visitRows = compiledOnce(
  (db, {userId, from, until}: {userId: string; from: number; until: number}) =>
    selectVisits(db)
      .where('userId', '=', userId)
      .where('at', '>=', from)
      .where('at', '<', until)
      .orderBy('at'),
);

/** At any branch, oldest first. */
export const visitsOf = (
  db: Db,
  userId: string,
  from: number,
  until: number = Number.MAX_SAFE_INTEGER,
): Promise<VisitRow[]> => visitRows(db, {userId, from, until});

export const visitsOfAttempt = compiledOnce(
  (db, {userId, attemptId}: {userId: string; attemptId: string}) =>
    selectVisits(db)
      .where('userId', '=', userId)
      .where('attemptId', '=', attemptId),
);

export const saveVisit = compiledOnce((db, visit: VisitRow) =>
  db.insertInto('checkIns').values(visit),
);

/** The cursor is the last id of the page before, so a new check-in shifts no page. */
export async function historyPage(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<ReplyOf<'GET /me/checkins'>> {
  let query = selectNamedVisits(db)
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
  const visits = await query.limit(PAGE_SIZE + 1).execute();
  const items = visits.slice(0, PAGE_SIZE).map(visitView);
  return {
    items,
    next: visits.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
  };
}

export const selectDoorVisits = (
  db: Db,
  branchId: string,
  from: number,
): Query<'checkIns', NamedVisit & Contact> =>
  selectNamedVisits(db)
    .innerJoin('users', 'users.id', 'checkIns.userId')
    .select(PERSON_COLUMNS)
    .where('checkIns.branchId', '=', branchId)
    .where('at', '>=', from);
