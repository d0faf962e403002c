import {WEEKDAYS} from '@boxing-club/contract/club-time';
import type {CoachDetail} from '@boxing-club/contract/subjects/trainings';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {GroupCard} from '../../components/GroupCard';
import {InnerPage} from '../../components/InnerPage';
import {Portrait} from '../../components/Portrait';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {useBranchNames} from '../../hooks/branches';
import {useCoach} from '../../hooks/coaches';
import type {OpenedWith} from '../../navigation/screenParams';
import {weekdayName} from '../../text/dates';

function WeekAtBranch({
  coach,
  branchId,
}: {
  coach: CoachDetail;
  branchId: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nameOf = useBranchNames();
  const groups = coach.groups.filter(group => group.branchId === branchId);
  const slots = coach.slots.filter(
    slot => slot.branchId === branchId && !slot.hindrance,
  );
  return (
    <Section title={nameOf(branchId)}>
      {groups.length + slots.length === 0 && (
        <ClubText tone="muted">{t('coach.noSchedule')}</ClubText>
      )}
      {groups.map(group => (
        <GroupCard
          key={group.id}
          group={group}
          onPress={() => navigation.navigate('Group', {groupId: group.id})}
        />
      ))}
      {slots.length > 0 && (
        <Card>
          <ClubText kind="label">{t('booking.title')}</ClubText>
          {WEEKDAYS.map(weekday => {
            const times = slots
              .filter(slot => slot.weekday === weekday)
              .map(slot => slot.startTime);
            return (
              times.length > 0 && (
                <FactRow
                  key={weekday}
                  label={weekdayName(weekday)}
                  value={times.sort().join(', ')}
                />
              )
            );
          })}
          <ServerButton
            small
            label={t('booking.pickTime')}
            onPress={() =>
              navigation.navigate('BookTraining', {branchId, coachId: coach.id})
            }
          />
        </Card>
      )}
    </Section>
  );
}

export function CoachScreen({route}: OpenedWith<'Coach'>): ReactNode {
  const read = useCoach(route.params.coachId);
  return (
    <InnerPage title={read.data?.displayName} refreshable>
      <Loaded read={read}>
        {coach => (
          <>
            <View className="items-center gap-3">
              <Portrait url={coach.photoUrl} size={128} />
              {coach.bio !== '' && <ClubText centred>{coach.bio}</ClubText>}
            </View>
            {coach.branchIds.map(branchId => (
              <WeekAtBranch key={branchId} coach={coach} branchId={branchId} />
            ))}
          </>
        )}
      </Loaded>
    </InnerPage>
  );
}
