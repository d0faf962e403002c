import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-native/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CoachCard} from '../../components/CoachCard';
import {TabPage} from '../../components/TabPage';
import {Empty, Loaded} from '../../components/states';
import {useCoaches} from '../../hooks/coaches';

export function CoachesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useCoaches();
  return (
    <TabPage title={t('nav.coaches')}>
      <Loaded read={read}>
        {all => {
          const coaches = all.filter(coach => coach.active);
          return coaches.length === 0 ? (
            <Empty icon={People} title={t('coach.none')} />
          ) : (
            coaches.map(coach => (
              <CoachCard
                key={coach.id}
                coach={coach}
                onPress={() =>
                  navigation.navigate('Coach', {coachId: coach.id})
                }
              />
            ))
          );
        }}
      </Loaded>
    </TabPage>
  );
}
