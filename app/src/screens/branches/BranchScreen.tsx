import {useNavigation} from '@react-navigation/native';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import Routing from 'iconsax-react-native/dist/esm/Routing';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubText} from '../../components/ClubText';
import {CoachCard} from '../../components/CoachCard';
import {FailureNote} from '../../components/ErrorNote';
import {GroupCard} from '../../components/GroupCard';
import {InnerPage} from '../../components/InnerPage';
import {PhotoStrip} from '../../components/PhotoStrip';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {showRoute} from '../../components/showRoute';
import {useEditMe, useMe} from '../../hooks/account';
import {useBranch} from '../../hooks/branches';
import {type OpenedWith} from '../../navigation/screenParams';
import {BranchContacts, BranchHours} from './BranchFacts';
import {BranchPins} from './BranchPins';

function HomeChoice({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  const saving = useEditMe();
  return useMe().homeBranchId === branchId ? (
    <IconNote tone="good" icon={Home2} text={t('branch.home')} />
  ) : (
    <>
      <ServerButton
        look="outline"
        icon={Home2}
        label={t('branch.makeHome')}
        busy={saving.isPending}
        onPress={() => saving.mutate({body: {homeBranchId: branchId}})}
      />
      <FailureNote error={saving.error} />
    </>
  );
}

export function BranchScreen({route}: OpenedWith<'Branch'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {branchId} = route.params;
  const read = useBranch(branchId);
  return (
    <InnerPage title={read.data?.name} refreshable>
      <Loaded read={read}>
        {branch => (
          <>
            {!branch.active && (
              <IconNote tone="caution" text={t('branch.inactive')} />
            )}
            <PhotoStrip urls={branch.photoUrls} />
            {branch.active && <HomeChoice branchId={branchId} />}
            <BranchHours branch={branch} />
            <BranchContacts branch={branch} />
            <BranchPins branches={[branch]} />
            {branch.active && (
              <PillButton
                look="outline"
                icon={Routing}
                label={t('branch.route')}
                onPress={() => showRoute(branch)}
              />
            )}
            {branch.active && (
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
            )}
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
