import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TabPage} from '../../components/TabPage';
import {Loaded} from '../../components/states';
import {useBranches} from '../../hooks/branches';
import {nearestFirst, usePosition} from '../../hooks/nearness';
import {BranchList} from './BranchList';
import {BranchPins} from './BranchPins';

export function BranchesMapScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useBranches();
  const {position} = usePosition();
  const open = (branchId: string): void =>
    navigation.navigate('Branch', {branchId});
  return (
    <TabPage title={t('nav.branches')}>
      <Loaded read={read}>
        {all => {
          const branches = nearestFirst(all, position);
          return (
            <>
              {branches.length > 0 && (
                <BranchPins branches={branches} onPress={open} />
              )}
              <BranchList branches={branches} onPress={open} />
            </>
          );
        }}
      </Loaded>
    </TabPage>
  );
}
