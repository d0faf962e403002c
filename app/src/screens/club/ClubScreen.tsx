import {CLUB_WIDE} from '@boxing-club/contract/door-code';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-native/dist/esm/Buildings';
import Receipt21 from 'iconsax-react-native/dist/esm/Receipt21';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import ScanBarcode from 'iconsax-react-native/dist/esm/ScanBarcode';
import Simcard1 from 'iconsax-react-native/dist/esm/Simcard1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton';
import {LinkCard} from '../../components/Card';
import {CoachCard} from '../../components/CoachCard';
import {Section} from '../../components/Section';
import {TabPage} from '../../components/TabPage';
import {Loaded} from '../../components/states';
import {useBranches, useBranchNames} from '../../hooks/branches';
import {useStaffList} from '../../hooks/club';
import {useCoaches} from '../../hooks/coaches';
import {nameInWords} from '../../text/phrases';

export function ClubScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nameOf = useBranchNames();
  const branchesRead = useBranches();
  const firstBranch = branchesRead.data?.[0];
  const clubWide = t('code.clubWide');
  return (
    <TabPage title={t('nav.club')}>
      <LinkCard
        icon={ScanBarcode}
        title={clubWide}
        onPress={() =>
          navigation.navigate('DoorCode', {codeId: CLUB_WIDE, name: clubWide})
        }
      />
      {firstBranch && (
        <LinkCard
          icon={Receipt21}
          title={t('takings.title')}
          onPress={() =>
            navigation.navigate('Takings', {branchId: firstBranch.id})
          }
        />
      )}
      <Section title={t('nav.branches')}>
        <Loaded read={branchesRead}>
          {branches =>
            branches.map(({id, name, active}) => (
              <LinkCard
                key={id}
                icon={Buildings}
                title={name}
                lines={[!active && t('branch.inactive')]}
                onPress={() =>
                  navigation.navigate('BranchSettings', {branchId: id})
                }
              />
            ))
          }
        </Loaded>
        <AddButton
          label={t('club.newBranch')}
          onPress={() => navigation.navigate('BranchEditor', {})}
        />
      </Section>
      <Section title={t('nav.coaches')}>
        <Loaded read={useCoaches()}>
          {coaches =>
            coaches.map(coach => (
              <CoachCard
                key={coach.id}
                coach={coach}
                onPress={() =>
                  navigation.navigate('CoachEditor', {coachId: coach.id})
                }
              />
            ))
          }
        </Loaded>
        <AddButton
          label={t('club.newCoach')}
          onPress={() => navigation.navigate('CoachEditor', {})}
        />
      </Section>
      <Section title={t('club.staff')}>
        <Loaded read={useStaffList()}>
          {staff =>
            staff.map(person => (
              <LinkCard
                key={person.userId}
                icon={Profile}
                title={nameInWords(person)}
                lines={[
                  spacedPhone(person.phone),
                  person.roles
                    .flatMap(role =>
                      role === 'member' ? [] : t(`role.${role}`),
                    )
                    .join(', '),
                  person.staffBranchIds.map(nameOf).join(', '),
                ]}
                onPress={() =>
                  navigation.navigate('StaffEditor', {userId: person.userId})
                }
              />
            ))
          }
        </Loaded>
        <AddButton
          label={t('club.newStaff')}
          onPress={() => navigation.navigate('StaffEditor', {})}
        />
      </Section>
      <LinkCard
        icon={Simcard1}
        title={t('desk.moveNumber')}
        onPress={() => navigation.navigate('MoveNumber', {})}
      />
    </TabPage>
  );
}
