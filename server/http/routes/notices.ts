import type {Notice} from '@boxing-club/contract/subjects/notices';
import {isoMoment} from '../../database/queries';
import {pulseTaker} from '../../live/pulse';
import {
  markAllRead,
  markRead,
  noticesOf,
  type Message,
} from '../../notices/notices';
import {remindersOf} from '../../schedule/reminders';
import {digest} from '../../secrets';
import {languageOf, wordMessage} from '../../texts/texts';
import {TOPICS} from '../../texts/topics';
import {bearerToken} from '../guard';
import type {Routes} from '../route';

export const notificationRoutes: Routes = (route, {store}) => {
  const pulseOf = pulseTaker();
  route('GET /me/pulse', 'signed-in', ({caller}) =>
    pulseOf(store.read(), caller),
  );

  route('GET /me/notifications', 'signed-in', async ({caller, request}) => {
    const scope = store.read();
    const language = languageOf(request);
    const worded = ({id, topic, facts, sentAt, readAt}: Message): Notice => ({
      id,
      ...wordMessage(language, topic, facts, scope.now),
      type: TOPICS[topic].type,
      sentAt: isoMoment(sentAt),
      read: Boolean(readAt) || sentAt <= caller.noticesReadAt,
    });
    return {
      items: (await noticesOf(scope, caller.id)).map(worded),
      reminders: (await remindersOf(scope, caller.id)).map(reminder => ({
        ...worded(reminder),
        until: isoMoment(reminder.until),
      })),
    };
  });

  route('POST /me/notifications/read', 'signed-in', ({caller, body}) =>
    store.writeFor(caller.id, async scope => {
      await (body?.ids
        ? markRead(scope, caller.id, body.ids)
        : markAllRead(scope, caller.id));
      return {};
    }),
  );

  // A token belongs to one sign-in and ends with it, so a phone never gets its last user's pushes.
  route('POST /notifications/token', 'signed-in', ({body: {token}, request}) =>
    store.write(async ({db}) => {
      const row = {
        token,
        tokenHash: digest(token),
        sessionHash: digest(bearerToken(request)),
      };
      await db
        .deleteFrom('pushTokens')
        .where(eb =>
          eb.or({tokenHash: row.tokenHash, sessionHash: row.sessionHash}),
        )
        .execute();
      await db.insertInto('pushTokens').values(row).execute();
      return {};
    }),
  );
};
