import {sql} from 'kysely';
import {compiledOnce} from '../database/compiled';

interface Given {
  userId: string;
  since: number;
}

/**
 * One query over a user's own rows, whose result differs after any change that
 * their screens show. Each part is a range of an index on `userId`.
 */
export const ownTallies = compiledOnce((db, {userId, since}: Given) =>
  db
    .selectFrom(
      sql<{tally: string}>`(
        select id || "endsAt" || ' ' || coalesce("sessionsLeft", -1)
            || ' ' || coalesce("cancelledAt", 0) as tally
          from passes where "userId" = ${userId}
        union all select id || status || "expiresAt"
          from orders where "userId" = ${userId} and "expiresAt" >= ${since}
        union all select id || status || coalesce("checkInId", '')
          from bookings where "userId" = ${userId} and "startsAt" >= ${since}
        union all select id || coalesce("undoneAt", 0)
          from "checkIns" where "userId" = ${userId} and at >= ${since}
        union all select 'notices ' || count(*) || ' ' || count("readAt")
          from notices where "userId" = ${userId} and "sentAt" >= ${since}
        union all select "groupId"
          from seats where "userId" = ${userId}
      )`.as('own'),
    )
    .select('tally'),
);
