import {MINUTE} from '@boxing-club/contract/club-time';
import type {Notice} from '@boxing-club/contract/subjects/notices';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {pushChannel} from '../device/pushChannel';
import {callClub} from '../services/api';
import {serverNow} from '../store/serverClock';
import {useMe} from './account';
import {useRead} from './calls';

const LIST_KEY = ['notices on this device'];

export const useNoticeList = (): UseQueryResult<Notice[]> =>
  useQuery({
    queryKey: LIST_KEY,
    queryFn: () => pushChannel.list(serverNow()),
    // A reminder joins the list when its time comes.
    refetchInterval: MINUTE,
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

  useEffect(() => pushChannel.onMessage(onMessage), [onMessage]);
  useEffect(() => {
    void pushChannel.setReminders(remindersOn);
  }, [remindersOn]);
  // The feed's texts follow the language, as the channel's name does.
  useEffect(() => {
    void refetch({cancelRefetch: false});
  }, [channelName, refetch]);
  useEffect(() => {
    if (feed) {
      void pushChannel
        .sync(feed, {channelName, now: serverNow()})
        .then(() => queries.invalidateQueries({queryKey: LIST_KEY}));
    }
    // An unchanged feed is synced too: permission may have been given since.
  }, [feed, dataUpdatedAt, channelName, queries]);
}

export function useMarkNoticesRead(): () => Promise<void> {
  const queries = useQueryClient();
  return useCallback(async () => {
    // The device's own mark holds if the server does not hear of it.
    callClub('POST /me/notifications/read', {}).catch(() => {});
    await pushChannel.markRead(serverNow());
    await queries.invalidateQueries({queryKey: LIST_KEY});
  }, [queries]);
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
