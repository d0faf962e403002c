import type {GroupDetail} from '@boxing-club/contract/subjects/groups';
import {useNavigation} from '@react-navigation/native';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {FailureNote} from '../../components/ErrorNote';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {useGroup, useJoinGroup, useLeaveGroup} from '../../hooks/groups';
import {useOfferReminders} from '../../hooks/notices';
import type {OpenedWith} from '../../navigation/screenParams';
import {weekdayShort} from '../../text/dates';

function Seat({group}: {group: GroupDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const joining = useJoinGroup();
  const leaving = useLeaveGroup();
  const offerReminders = useOfferReminders();
  const {id, branchId, joined, joinRefusal, meets} = group;
  const refusal = meets ? joinRefusal : 'group_closed';
  const needsPass = refusal === 'membership_required';
  const seated = joined && joinRefusal === null;
  return (
    <>
      {seated && (
        <IconNote tone="good" icon={TickCircle} text={t('group.joined')} />
      )}
      {refusal ? (
        <IconNote
          tone="caution"
          text={t(
            joined && needsPass ? 'group.seatLapsed' : `reason.${refusal}`,
          )}
        />
      ) : (
        <FailureNote error={seated ? null : joining.error} />
      )}
      {!seated && (
        <ServerButton
          label={t(needsPass ? 'group.buyToJoin' : 'group.join')}
          disabled={refusal !== null && !needsPass}
          busy={joining.isPending}
          onPress={() =>
            needsPass
              ? navigation.navigate('Buy', {branchId, groupId: id})
              : joining.mutate({id}, {onSuccess: offerReminders})
          }
        />
      )}
      {joined && (
        <ConfirmButton
          look="outline"
          label={t('group.leave')}
          question={{
            title: t('group.leaveTitle'),
            warning: t('group.leaveWarning'),
            confirmLabel: t('group.leave'),
            onConfirm: () => leaving.mutateAsync({id}),
          }}
        />
      )}
    </>
  );
}

export function GroupScreen({route}: OpenedWith<'Group'>): ReactNode {
  const {t} = useTranslation();
  const read = useGroup(route.params.groupId);
  return (
    <InnerPage
      title={read.data && t(`group.audience.${read.data.audience}`)}
      actions={read.data && <Seat group={read.data} />}
      refreshable>
      <Loaded read={read}>
        {group => (
          <Card>
            <FactRow label={t('fact.branch')} value={group.branchName} />
            <FactRow label={t('fact.coach')} value={group.coachName} />
            <FactRow
              label={t('fact.days')}
              value={group.weekdays.map(weekdayShort).join(', ')}
            />
            <FactRow label={t('fact.start')} value={group.startTime} />
            <FactRow
              label={t('fact.duration')}
              value={t('unit.minutes', {count: group.durationMin})}
            />
            <FactRow
              label={t('fact.capacity')}
              value={String(group.capacity)}
            />
            <FactRow
              label={t('fact.freeSpots')}
              value={String(group.freeSpots)}
            />
          </Card>
        )}
      </Loaded>
    </InnerPage>
  );
}
