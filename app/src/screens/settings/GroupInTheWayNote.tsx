import {GroupInTheWay} from '@boxing-club/contract/subjects/groups';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconNote} from '../../components/IconNote';
import {refusalIn} from '../../services/api';
import {factLine, groupTimes} from '../../text/phrases';

interface Props {
  error: unknown;
  /** The refusal whose group is not the one being edited. */
  reason: 'group_outside_hours' | 'coach_busy';
}

/** Names the group that stopped a save. */
export function GroupInTheWayNote({error, reason}: Props): ReactNode {
  const {t} = useTranslation();
  const refusal = refusalIn(error);
  const group = GroupInTheWay.safeParse(refusal).data?.group;
  if (!group || refusal?.reason !== reason) {
    return null;
  }
  const name = factLine(
    t(`group.audience.${group.audience}`),
    groupTimes(group),
    group.coachName,
    group.branchName,
  );
  return <IconNote tone="bad" text={t('settings.groupInTheWay', {name})} />;
}
