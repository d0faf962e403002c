// What the desk puts right on a pass. Each act is a line with its note, and a notice.
import {clubMoment} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {declineBookingsThat} from '../bookings/outcomes';
import type {Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {notify} from '../notices/notices';
import {changePass, voidPass} from '../passes/ledger';
import {passById, type PassRecord} from '../passes/passes';
import type {Topic} from '../texts/topics';

async function uncancelledPass({db}: Scope, id: string): Promise<PassRecord> {
  const pass = await passById(db, id);
  if (pass.cancelledAt) {
    throw new Refusal('pass_cancelled');
  }
  return pass;
}

const tellHolder = (
  scope: Scope,
  pass: PassRecord,
  topic: Topic,
): Promise<void> =>
  notify(scope, pass.userId, topic, {
    subject: pass.title,
    branch: pass.branchName,
    sessions: pass.sessionsLeft,
    moment: clubMoment(pass.endsAt),
  });

/** The values are absolute, so sending a correction again changes nothing. */
export async function correctPass(
  scope: Scope,
  id: string,
  {
    sessionsLeft,
    sessionsBefore,
    endsAt,
    note,
  }: ParsedOf<'PATCH /passes/:id', 'body'>,
  byUserId: string,
): Promise<PassRecord> {
  const pass = await uncancelledPass(scope, id);
  if (sessionsLeft !== undefined && pass.sessionsLeft === null) {
    throw new Refusal('pass_unlimited');
  }
  if (endsAt && endsAt !== pass.endsAt && endsAt < pass.startsAt) {
    throw new Refusal('ends_before_start');
  }
  const balance = pass.sessionsLeft ?? 0;
  const change = {
    sessions: (sessionsLeft ?? balance) - balance,
    endsAt: endsAt === pass.endsAt ? undefined : endsAt,
  };
  if (change.sessions !== 0 && (sessionsBefore ?? balance) !== balance) {
    throw new Refusal('pass_changed');
  }
  if (change.sessions === 0 && !change.endsAt) {
    return pass;
  }
  const corrected = await changePass(scope, pass, change, {
    kind: 'correction',
    byUserId,
    note,
  });
  await tellHolder(scope, corrected, 'pass_corrected');
  return corrected;
}

export async function cancelPass(
  scope: Scope,
  id: string,
  {note, refundKzt}: ParsedOf<'POST /passes/:id/cancel', 'body'>,
  byUserId: string,
): Promise<PassRecord> {
  await declineBookingsThat(scope, booking => booking.passId === id, byUserId);
  const pass = await uncancelledPass(scope, id);
  await tellHolder(scope, pass, 'pass_cancelled');
  return voidPass(scope, pass, {byUserId, note, refundKzt});
}
