import type {Notice} from '@boxing-club/contract/subjects/notices';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import i18next from 'i18next';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {pushChannel} from '../device/pushChannel';
import {callClub, lastOwnChangeAt} from '../services/api';
import {serverNow, useClockFace} from '../store/serverClock';
import {useSignIn} from '../store/signIn';
import {useMe} from './account';
import {useRead} from './calls';
import {useInForeground} from './foreground';

const LIST_KEY = ['notices on this device'];

export const useNoticeList = (): UseQueryResult<Notice[]> =>
  useQuery({
    queryKey: LIST_KEY,
    queryFn: () => pushChannel.list(serverNow()),
  });

/** Hands the server's notices and reminders to the push channel. */
export function useNoticeSync(onMessage: (notice: Notice) => void): void {
  const {t} = useTranslation();
  const queries = useQueryClient();
  const {remindersOn} = useMe();
  const {
    data: feed,
    dataUpdatedAt,
    refetch,
  } = useRead('GET /me/notifications', {});
  const channelName = t('notices.reminders');
  const minute = useClockFace(face => face.minute);

  useEffect(
    () =>
      pushChannel.onMessage(notice => {
        // What the user has done since may have made it untrue.
        if (Date.parse(notice.sentAt) > lastOwnChangeAt()) {
          onMessage(notice);
        }
      }),
    [onMessage],
  );
  // A reminder joins the list when its time comes.
  useEffect(() => {
    void queries.invalidateQueries({queryKey: LIST_KEY});
  }, [minute, queries]);
  useEffect(() => {
    void pushChannel.setReminders(remindersOn);
  }, [remindersOn]);
  // The feed's texts follow the language.
  useEffect(() => {
    const reread = (): void => void refetch();
    i18next.on('languageChanged', reread);
    return () => i18next.off('languageChanged', reread);
  }, [refetch]);
  useEffect(() => {
    if (feed) {
      void pushChannel
        .sync(feed, {channelName, now: serverNow()})
        .then(() => queries.invalidateQueries({queryKey: LIST_KEY}));
    }
    // An unchanged feed is synced too: permission may have been given since.
  }, [feed, dataUpdatedAt, channelName, queries]);
}

/**
 * The list for the screen that shows it. What has been on that screen is marked
 * read on leaving, so that it stays marked as new while it is being read.
 */
export function useShownNotices(): UseQueryResult<Notice[]> {
  const queries = useQueryClient();
  const list = useNoticeList();
  const inForeground = useInForeground();
  const [shown] = useState(() => new Set<string>());
  useRead('GET /me/notifications', {}, {refetchOnMount: 'always'});

  useEffect(() => {
    if (inForeground) {
      list.data?.filter(({read}) => !read).forEach(({id}) => shown.add(id));
    }
  }, [list.data, inForeground, shown]);
  useEffect(
    () => () => {
      const ids = [...shown];
      // The screen also goes when its user is signed out.
      if (ids.length > 0 && queries === useSignIn.getState().queries) {
        // The device's own mark holds if the server does not hear of it.
        callClub('POST /me/notifications/read', {body: {ids}}).catch(() => {});
        void pushChannel
          .markRead(ids)
          .then(() => queries.invalidateQueries({queryKey: LIST_KEY}));
      }
    },
    [queries, shown],
  );
  return list;
}

export const useRemindersAllowed = (): UseQueryResult<boolean> =>
  useQuery({
    queryKey: ['reminders allowed'],
    queryFn: () => pushChannel.isAllowed(),
  });

/** Asks for permission at a moment when there is something to be reminded of. */
export function useOfferReminders(): () => void {
  const {remindersOn} = useMe();
  return useCallback(() => {
    if (remindersOn) {
      void pushChannel.register();
    }
  }, [remindersOn]);
}
