import {clubDate} from '@boxing-club/contract/club-time';
import {FIRST_TO_END, passStatusOn} from '@boxing-club/contract/pass-rules';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import {compiledOnce} from '../database/compiled';
import {isoMoment, type Query} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';

export type PassRecord = Tables['passes'] & {branchName: string};

export const selectPasses = (db: Db): Query<'passes', PassRecord> =>
  db
    .selectFrom('passes')
    .innerJoin('branches', 'branches.id', 'passes.branchId')
    .selectAll('passes')
    .select('branches.name as branchName');

const statusOn = (pass: PassRecord, date: string): Pass['status'] =>
  passStatusOn(pass, pass.cancelledAt !== null, date);

export const passView = (pass: PassRecord, now: number): Pass => ({
  ...pass,
  createdAt: isoMoment(pass.createdAt),
  status: statusOn(pass, clubDate(now)),
});

export const NEWEST_FIRST = (one: PassRecord, other: PassRecord): number =>
  other.createdAt - one.createdAt || other.id.localeCompare(one.id);

export const passById = (db: Db, id: string): Promise<PassRecord> =>
  selectPasses(db).where('passes.id', '=', id).executeTakeFirstOrThrow();

export async function passesOf(db: Db, userId: string): Promise<PassRecord[]> {
  const passes = await selectPasses(db).where('userId', '=', userId).execute();
  return passes.sort(NEWEST_FIRST);
}

const unendedPasses = compiledOnce(
  (db, {userId, date}: {userId: string; date: string}) =>
    selectPasses(db).where('userId', '=', userId).where('endsAt', '>=', date),
);

/** Those that have a session for `date`, in spending order. */
const liveAmong = (passes: PassRecord[], date: string): PassRecord[] =>
  passes.filter(pass => statusOn(pass, date) === 'active').sort(FIRST_TO_END);

/** The member's passes that have a session for `date`, at any branch, in spending order. */
export async function livePassesOf(
  db: Db,
  userId: string,
  date: string,
): Promise<PassRecord[]> {
  return liveAmong(await unendedPasses(db, {userId, date}), date);
}

const selectUnendedAt = (db: Db, branchId: string, date: string) =>
  db
    .selectFrom('passes')
    .where('branchId', '=', branchId)
    .where('endsAt', '>=', date)
    .where('cancelledAt', 'is', null);

/** The branch's passes that have a session for `date`. */
export async function livePassesAt(
  db: Db,
  branchId: string,
  date: string,
): Promise<PassRecord[]> {
  const passes = await selectUnendedAt(db, branchId, date)
    .innerJoin('branches', 'branches.id', 'passes.branchId')
    .selectAll('passes')
    .select('branches.name as branchName')
    .execute();
  return liveAmong(passes, date);
}

/** As two counts from two indexes: one that held every balance would be rewritten at each check-in. */
export async function countLivePasses(
  {db, now}: Scope,
  branchId: string,
): Promise<number> {
  const unended = selectUnendedAt(db, branchId, clubDate(now)).select(({fn}) =>
    fn.countAll<number>().as('count'),
  );
  const all = await unended.executeTakeFirstOrThrow();
  const usedUp = await unended
    .where(eb => eb('sessionsLeft', '=', eb.lit(0)))
    .executeTakeFirstOrThrow();
  return all.count - usedUp.count;
}
