import Notification from 'iconsax-react-native/dist/esm/Notification';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {ToggleRow} from '../../components/ToggleRow';
import {Empty, Loaded} from '../../components/states';
import {openAppSettings} from '../../device/cameraAccess';
import {CAN_RAISE_REMINDERS, pushChannel} from '../../device/pushChannel';
import {useEditMe, useMe} from '../../hooks/account';
import {useRemindersAllowed, useShownNotices} from '../../hooks/notices';
import {useOffline} from '../../store/connection';
import {dateAndTime} from '../../text/dates';
import {factLine} from '../../text/phrases';

function ReminderSwitch(): ReactNode {
  const {t} = useTranslation();
  const {remindersOn} = useMe();
  const allowed = useRemindersAllowed().data;
  const saving = useEditMe();
  const offline = useOffline();

  async function turn(on: boolean): Promise<void> {
    if (on) {
      await pushChannel.register();
    }
    saving.mutate({body: {remindersOn: on}});
  }

  return (
    <Card>
      <ToggleRow
        label={t('notices.reminders')}
        on={remindersOn && allowed === true}
        disabled={!CAN_RAISE_REMINDERS || offline || saving.isPending}
        onChange={turn}
      />
      <IconNote text={t('notices.when')} />
      {allowed === false && (
        <IconNote
          tone="caution"
          text={t(
            CAN_RAISE_REMINDERS ? 'notices.refused' : 'notices.inBrowser',
          )}
        />
      )}
      {allowed === false && openAppSettings && (
        <PillButton
          small
          look="outline"
          label={t('common.openSettings')}
          onPress={openAppSettings}
        />
      )}
      <FailureNote error={saving.error} />
    </Card>
  );
}

export function NoticesScreen(): ReactNode {
  const {t} = useTranslation();
  const read = useShownNotices();
  return (
    <InnerPage title={t('notices.title')} refreshable>
      <ReminderSwitch />
      <Loaded read={read}>
        {notices =>
          notices.length === 0 ? (
            <Empty icon={Notification} title={t('notices.empty')} />
          ) : (
            notices.map(notice => (
              <Card key={notice.id}>
                <ClubText kind="label">{notice.title}</ClubText>
                <ClubText>{notice.body}</ClubText>
                <ClubText kind="small" tone={notice.read ? 'muted' : 'price'}>
                  {factLine(
                    dateAndTime(notice.sentAt),
                    !notice.read && t('notices.new'),
                  )}
                </ClubText>
              </Card>
            ))
          )
        }
      </Loaded>
    </InnerPage>
  );
}
