import {WEEKDAYS, weekdayOf} from '@boxing-club/contract/club-time';
import {useNavigation} from '@react-navigation/native';
import Routing from 'iconsax-react-native/dist/esm/Routing';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {CoachCard} from '../../components/CoachCard';
import {GroupCard} from '../../components/GroupCard';
import {InnerPage} from '../../components/InnerPage';
import {PhotoStrip} from '../../components/PhotoStrip';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {showRoute} from '../../components/showRoute';
import {useBranch} from '../../hooks/branches';
import {type OpenedWith} from '../../navigation/screenParams';
import {serverToday} from '../../store/serverClock';
import {hoursInWords, weekdayName} from '../../text/dates';
import {BranchPins} from './BranchPins';

export function BranchScreen({route}: OpenedWith<'Branch'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {branchId} = route.params;
  const read = useBranch(branchId);
  const today = weekdayOf(serverToday());
  return (
    <InnerPage title={read.data?.name} refreshable>
      <Loaded read={read}>
        {branch => (
          <>
            {!branch.active && (
              <IconNote tone="caution" text={t('branch.inactive')} />
            )}
            <PhotoStrip urls={branch.photoUrls} />
            <Section title={t('hours.title')}>
              <Card>
                {WEEKDAYS.map(weekday => (
                  <FactRow
                    key={weekday}
                    label={weekdayName(weekday)}
                    value={hoursInWords(branch.hours[weekday])}
                    tone={weekday === today ? 'price' : 'ink'}
                  />
                ))}
              </Card>
            </Section>
            <BranchPins branches={[branch]} />
            <PillButton
              look="outline"
              icon={Routing}
              label={t('branch.route')}
              onPress={() => showRoute(branch)}
            />
            <Section title={t('group.many')}>
              {branch.groups.length === 0 && (
                <ClubText tone="muted">{t('group.none')}</ClubText>
              )}
              {branch.groups.map(group => (
                <GroupCard
                  key={group.id}
                  group={group}
                  onPress={() =>
                    navigation.navigate('Group', {groupId: group.id})
                  }
                />
              ))}
            </Section>
            {branch.coaches.length > 0 && (
              <Section title={t('nav.coaches')}>
                {branch.coaches.map(coach => (
                  <CoachCard
                    key={coach.id}
                    coach={coach}
                    onPress={() =>
                      navigation.navigate('Coach', {coachId: coach.id})
                    }
                  />
                ))}
              </Section>
            )}
            {branch.active && (
              <ServerButton
                icon={Ticket}
                label={t('buy.title')}
                onPress={() => navigation.navigate('Buy', {branchId})}
              />
            )}
          </>
        )}
      </Loaded>
    </InnerPage>
  );
}
