import type {Group} from '@boxing-club/contract/subjects/groups';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {factLine, groupTimes} from '../text/phrases';
import {LinkCard} from './Card';
import {TrainingBadge} from './TrainingCard';

interface Props {
  group: Group;
  onPress: () => void;
}

export function GroupCard({group, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const seats = group.joined
    ? t('group.joined')
    : t('group.freeSpots', {count: group.freeSpots});
  return (
    <LinkCard
      lead={<TrainingBadge kind="group" />}
      title={t(`group.audience.${group.audience}`)}
      lines={[
        groupTimes(group),
        factLine(
          group.coachName,
          group.active ? seats : t('common.switchedOff'),
        ),
      ]}
      onPress={onPress}
    />
  );
}
