import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../components/Chips';
import {IconNote} from '../../components/IconNote';
import {TabPage} from '../../components/TabPage';
import {useMe} from '../../hooks/account';
import {useBranchNames} from '../../hooks/branches';
import {useDeskBranchId, useIsSwitchedOff} from '../../hooks/desk';
import {chooseDeskBranch} from '../../store/area';
import {factLine} from '../../text/phrases';

interface Props {
  title: string;
  children: (branchId: string) => ReactNode;
}

/** A branch admin's tab, with the switch between their branches. */
export function DeskPage({title, children}: Props): ReactNode {
  const {t} = useTranslation();
  const {staffBranchIds} = useMe();
  const nameOf = useBranchNames();
  const branchId = useDeskBranchId();
  const switchedOff = useIsSwitchedOff(branchId);
  return (
    <TabPage
      key={branchId}
      title={factLine(title, branchId && nameOf(branchId))}>
      {staffBranchIds.length > 1 && (
        <Chips
          bare
          label={t('fact.branch')}
          options={staffBranchIds.map(value => ({value, label: nameOf(value)}))}
          chosen={branchId}
          onPick={chooseDeskBranch}
        />
      )}
      {switchedOff && <IconNote tone="caution" text={t('desk.switchedOff')} />}
      {branchId && children(branchId)}
    </TabPage>
  );
}
