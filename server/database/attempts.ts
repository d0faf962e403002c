// Saving twice, as after a lost reply, makes one record.
import {DAY} from '@boxing-club/contract/club-time';
import {createHash} from 'node:crypto';
import {badField} from '../errors/refusal';
import {chore} from './chore';
import type {Scope} from './store';

const KEPT_FOR = 7 * DAY;

/** Who asks for what. A route's call fits it as it is. */
export interface Attempt {
  caller: {id: string};
  params: object;
  body: {attemptId?: string};
}

interface Creation<Input> {
  /** Tells apart the calls, should a client use one `attemptId` for several. */
  kind: string;
  /** Makes the record, and gives its id. */
  create: (input: Input) => Promise<string>;
  /**
   * For a repeat with other values, as when a slip is mended before saving
   * again. Without it such a repeat is refused, which suits money.
   */
  revise?: (id: string, input: Input) => Promise<unknown>;
}

/**
 * The id of the record that this attempt made, now or earlier. It is noted in
 * the record's own transaction, so a refused attempt leaves no trace.
 */
export async function createOnce<Asked extends Attempt>(
  {db, now}: Scope,
  {caller, params, body}: Asked,
  {kind, create, revise}: Creation<Omit<Asked['body'], 'attemptId'>>,
): Promise<string> {
  const {attemptId, ...input}: Asked['body'] = body;
  if (attemptId === undefined) {
    return create(input);
  }
  const key = {userId: caller.id, kind, attemptId};
  const inputHash = createHash('sha256')
    .update(JSON.stringify([params, input]))
    .digest('base64url');
  const earlier = await db
    .selectFrom('attempts')
    .select(['recordId', 'inputHash'])
    .where(({and}) => and(key))
    .executeTakeFirst();
  if (earlier?.inputHash === inputHash) {
    return earlier.recordId;
  }
  if (earlier) {
    if (!revise) {
      throw badField('attemptId', 'already_saved');
    }
    await revise(earlier.recordId, input);
  }
  const recordId = earlier?.recordId ?? (await create(input));
  await db
    .insertInto('attempts')
    .values({...key, recordId, inputHash, at: now})
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'kind', 'attemptId'])
        .doUpdateSet({inputHash}),
    )
    .execute();
  return recordId;
}

export const forgetOldAttempts = chore({
  name: 'forgetting old attempts',
  erases: true,
  due: ({db, now}, limit) =>
    db
      .selectFrom('attempts')
      .select(['userId', 'kind', 'attemptId'])
      .where('at', '<', now - KEPT_FOR)
      .limit(limit)
      .execute(),
  settle: ({db}, key) =>
    db
      .deleteFrom('attempts')
      .where(({and}) => and(key))
      .execute(),
});
