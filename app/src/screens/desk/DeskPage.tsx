import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../components/Chips';
import {TabPage} from '../../components/TabPage';
import {useMe} from '../../hooks/account';
import {useBranchNames} from '../../hooks/branches';
import {useArea} from '../../store/area';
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
  const chosen = useArea(choices => choices.deskBranchId);
  const branchId =
    staffBranchIds.find(id => id === chosen) ?? staffBranchIds[0];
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
          onPick={deskBranchId => useArea.setState({deskBranchId})}
        />
      )}
      {branchId && children(branchId)}
    </TabPage>
  );
}
