import type {Coach} from '@boxing-club/contract/subjects/coaches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useBranchNames} from '../hooks/branches';
import {LinkCard} from './Card';
import {Portrait} from './Portrait';

interface Props {
  coach: Coach;
  onPress: () => void;
}

export function CoachCard({coach, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const nameOf = useBranchNames();
  return (
    <LinkCard
      lead={<Portrait url={coach.photoUrl} size={56} />}
      title={coach.displayName}
      lines={[
        coach.active
          ? coach.branchIds.map(nameOf).join(', ')
          : t('common.switchedOff'),
      ]}
      onPress={onPress}
    />
  );
}
