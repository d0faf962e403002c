// The only code that writes a pass. Each change writes its line in the same
// transaction, so a pass's lines always add up to its balance.
import {compiledOnce} from '../database/compiled';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {passById, type PassRecord} from './passes';

type Line = Tables['passLines'];

/** Why a pass changes, and who changed it: null for the server itself. */
export type Cause = Pick<Line, 'kind' | 'byUserId'> &
  Partial<Pick<Line, 'checkInId' | 'bookingId' | 'note' | 'refundKzt'>>;

export interface PassChange {
  /** To add; negative to take. */
  sessions?: number;
  endsAt?: string;
}

const saveLine = compiledOnce((db, line: Omit<Line, 'position'>) =>
  db.insertInto('passLines').values({
    ...line,
    position: db
      .selectFrom('passLines')
      .select(eb => eb(eb.fn.countAll<number>(), '+', eb.lit(1)).as('next'))
      .where('passId', '=', line.passId),
  }),
);

const saveBalance = compiledOnce(
  (db, {id, sessionsLeft}: Pick<PassRecord, 'id' | 'sessionsLeft'>) =>
    db.updateTable('passes').set({sessionsLeft}).where('id', '=', id),
);

/**
 * `pass` must have been read under the lock that is held. An unlimited or a
 * cancelled one has no sessions to move, and gets a line of 0.
 */
export async function changePass(
  {db, now}: Scope,
  pass: PassRecord,
  {sessions = 0, endsAt}: PassChange,
  cause: Cause,
): Promise<PassRecord> {
  const {id, branchId} = pass;
  const change = pass.sessionsLeft === null || pass.cancelledAt ? 0 : sessions;
  const after: PassRecord = {
    ...pass,
    sessionsLeft:
      pass.sessionsLeft === null ? null : pass.sessionsLeft + change,
    endsAt: endsAt ?? pass.endsAt,
    cancelledAt: cause.kind === 'cancelled' ? now : pass.cancelledAt,
  };
  if (change !== 0) {
    await saveBalance(db, {id, sessionsLeft: after.sessionsLeft});
  }
  // Apart from the balance: setting the date would rewrite two indexes at each check-in.
  if (after.endsAt !== pass.endsAt || after.cancelledAt !== pass.cancelledAt) {
    await db
      .updateTable('passes')
      .set({endsAt: after.endsAt, cancelledAt: after.cancelledAt})
      .where('id', '=', id)
      .execute();
  }
  await saveLine(db, {
    ...{passId: id, branchId, change, endsAt: endsAt ?? null, at: now},
    kind: cause.kind,
    byUserId: cause.byUserId,
    checkInId: cause.checkInId ?? null,
    bookingId: cause.bookingId ?? null,
    note: cause.note ?? null,
    refundKzt: cause.refundKzt ?? null,
  });
  return after;
}

/** Moves sessions on a pass that is not at hand. */
export const moveSessions = async (
  scope: Scope,
  passId: string,
  sessions: number,
  cause: Cause,
): Promise<PassRecord> =>
  changePass(scope, await passById(scope.db, passId), {sessions}, cause);

export type NewPass = Omit<
  Tables['passes'],
  'id' | 'cancelledAt' | 'createdAt'
>;

/** It starts empty, and its first line brings the sessions. */
export async function issuePass(
  scope: Scope,
  {
    userId,
    branchId,
    productId,
    kind,
    title,
    sessions,
    sessionsLeft,
    startsAt,
    endsAt,
  }: NewPass,
  cause: Pick<Cause, 'byUserId' | 'note'>,
): Promise<PassRecord> {
  const {db, now} = scope;
  const id = newId();
  await db
    .insertInto('passes')
    .values({
      ...{
        id,
        userId,
        branchId,
        productId,
        kind,
        title,
        sessions,
        startsAt,
        endsAt,
      },
      sessionsLeft: sessionsLeft === null ? null : 0,
      createdAt: now,
    })
    .execute();
  return changePass(
    scope,
    await passById(db, id),
    {sessions: sessionsLeft ?? 0, endsAt},
    {...cause, kind: 'issued'},
  );
}

/** Its remaining sessions go with it. */
export const voidPass = (
  scope: Scope,
  pass: PassRecord,
  cause: Omit<Cause, 'kind'>,
): Promise<PassRecord> =>
  changePass(
    scope,
    pass,
    {sessions: -(pass.sessionsLeft ?? 0)},
    {...cause, kind: 'cancelled'},
  );

/** Gives back whatever the lines say that this check-in still holds. */
export async function releaseCheckIn(
  scope: Scope,
  {id, passId}: Pick<Tables['checkIns'], 'id' | 'passId'>,
  cause: Cause,
): Promise<void> {
  const lines = await scope.db
    .selectFrom('passLines')
    .select('change')
    .where('passId', '=', passId)
    .where('checkInId', '=', id)
    .execute();
  const held = lines.reduce((sum, line) => sum - line.change, 0);
  await moveSessions(scope, passId, held, {...cause, checkInId: id});
}

/** The desk's notes may name the member. The lines stay, for the accounts. */
export async function eraseNotes(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('passLines')
    .set({note: ''})
    .where(
      'passId',
      'in',
      db.selectFrom('passes').select('id').where('userId', '=', userId),
    )
    .where('note', 'is not', null)
    .execute();
}
