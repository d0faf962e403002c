import type {ReplyOf} from '@boxing-club/contract/endpoints';
import {isoMoment, isoMomentOrNull} from '../database/queries';
import type {Scope} from '../database/store';
import {NAME_COLUMNS, memberNameOf} from '../users/users';
import {passById, passView} from './passes';

export async function statementOf(
  {db, now}: Scope,
  passId: string,
): Promise<ReplyOf<'GET /passes/:id/statement'>> {
  const pass = passView(await passById(db, passId), now);
  const rows = await db
    .selectFrom('passLines')
    .leftJoin('users', 'users.id', 'passLines.byUserId')
    .leftJoin('checkIns', 'checkIns.id', 'passLines.checkInId')
    .leftJoin('bookings', 'bookings.id', 'passLines.bookingId')
    .selectAll('passLines')
    .select(NAME_COLUMNS)
    .select(['checkIns.at as checkedInAt', 'bookings.startsAt as bookedFor'])
    .where('passLines.passId', '=', passId)
    .orderBy('position')
    .execute();
  const lines = rows.map(({firstName, lastName, deletedAt, ...line}) => ({
    ...line,
    at: isoMoment(line.at),
    aboutMoment: isoMomentOrNull(line.checkedInAt ?? line.bookedFor),
    byName:
      firstName === null || lastName === null
        ? null
        : memberNameOf({firstName, lastName, deletedAt}),
  }));
  return {pass, lines};
}
