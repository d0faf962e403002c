import {clubDate} from '@boxing-club/contract/club-time';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import {compiledOnce} from '../database/compiled';
import {everyBranchId, type Query} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';

export type PassRecord = Tables['passes'] & {branchName: string};

export const selectPasses = (db: Db): Query<'passes', PassRecord> =>
  db
    .selectFrom('passes')
    .innerJoin('branches', 'branches.id', 'passes.branchId')
    .selectAll('passes')
    .select('branches.name as branchName');

/** A pass is expired from midnight on, whether or not the sweep has been by. */
export const passView = (pass: PassRecord, now: number): Pass => ({
  ...pass,
  status:
    pass.status === 'active' && pass.endsAt < clubDate(now)
      ? 'expired'
      : pass.status,
});

export const NEWEST_FIRST = (one: PassRecord, other: PassRecord): number =>
  other.createdAt - one.createdAt || other.id.localeCompare(one.id);

/** The order in which passes are spent. */
export const FIRST_TO_END = (one: PassRecord, other: PassRecord): number =>
  one.endsAt.localeCompare(other.endsAt) || NEWEST_FIRST(other, one);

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
export const liveAmong = (passes: PassRecord[], date: string): PassRecord[] =>
  passes
    .filter(pass => pass.status === 'active' && pass.endsAt >= date)
    .sort(FIRST_TO_END);

/** The member's passes that have a session for `date`, at any branch, in spending order. */
export async function livePassesOf(
  db: Db,
  userId: string,
  date: string,
): Promise<PassRecord[]> {
  return liveAmong(await unendedPasses(db, {userId, date}), date);
}

const setSessionsLeft = compiledOnce(
  (db, {id, sessionsLeft}: {id: string; sessionsLeft: number}) =>
    db.updateTable('passes').set({sessionsLeft}).where('id', '=', id),
);

/** Takes one session from a live pass, under the member's lock. */
export async function takeSession(
  db: Db,
  pass: PassRecord,
): Promise<PassRecord> {
  if (pass.sessionsLeft === null) {
    return pass;
  }
  const sessionsLeft = pass.sessionsLeft - 1;
  await setSessionsLeft(db, {id: pass.id, sessionsLeft});
  if (sessionsLeft > 0) {
    return {...pass, sessionsLeft};
  }
  await db
    .updateTable('passes')
    .set({status: 'used_up'})
    .where('id', '=', pass.id)
    .execute();
  return {...pass, sessionsLeft, status: 'used_up'};
}

/** Revives a used-up pass, but never extends it. */
export async function returnSession(
  {db, now}: Scope,
  passId: string,
): Promise<void> {
  const pass = await passById(db, passId);
  if (pass.sessionsLeft !== null) {
    const revived =
      pass.status === 'used_up' ? {...pass, status: 'active' as const} : pass;
    await db
      .updateTable('passes')
      .set({
        sessionsLeft: pass.sessionsLeft + 1,
        status: passView(revived, now).status,
      })
      .where('id', '=', passId)
      .execute();
  }
}

export async function countLivePasses(
  {db, now}: Scope,
  branchId: string,
): Promise<number> {
  const {count} = await db
    .selectFrom('passes')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('status', '=', 'active')
    .where('branchId', '=', branchId)
    .where('endsAt', '>=', clubDate(now))
    .executeTakeFirstOrThrow();
  return count;
}

export async function expirePasses({db, now}: Scope): Promise<void> {
  await db
    .updateTable('passes')
    .set({status: 'expired'})
    .where('status', '=', 'active')
    .where('branchId', 'in', everyBranchId(db))
    .where('endsAt', '<', clubDate(now))
    .execute();
}
