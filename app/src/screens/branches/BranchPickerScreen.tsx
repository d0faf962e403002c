import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../components/Chips';
import {FailureNote} from '../../components/ErrorNote';
import {InnerPage} from '../../components/InnerPage';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {Loaded} from '../../components/states';
import {signOut, useEditMe} from '../../hooks/account';
import {useBranches} from '../../hooks/branches';
import {nearestFirst, usePosition} from '../../hooks/nearness';
import {useOffline} from '../../store/connection';
import {BranchList} from './BranchList';
import {BranchPins} from './BranchPins';

const VIEWS = ['list', 'map'] as const;

export function BranchPickerScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useBranches();
  const saving = useEditMe();
  const offline = useOffline();
  const {position, ask} = usePosition();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [unlocated, setUnlocated] = useState(false);
  const isSetup = !navigation.canGoBack();

  const choose = (homeBranchId: string): void =>
    saving.mutate(
      {body: {homeBranchId}},
      {onSuccess: () => isSetup || navigation.goBack()},
    );

  return (
    <InnerPage
      title={t('branch.pickTitle')}
      refreshable
      actions={
        isSetup && (
          <PillButton
            look="quiet"
            label={t('profile.signOut')}
            onPress={signOut}
          />
        )
      }>
      <Chips
        bare
        label={t('branch.view')}
        options={VIEWS.map(value => ({value, label: t(`branch.${value}`)}))}
        chosen={view}
        onPick={setView}
      />
      <FailureNote error={saving.error} />
      <Loaded read={read}>
        {all => {
          const branches = nearestFirst(all, position);
          return view === 'map' && branches.length > 0 ? (
            <BranchPins branches={branches} onPress={choose} />
          ) : (
            <BranchList
              branches={branches}
              disabled={offline || saving.isPending}
              onPress={choose}
            />
          );
        }}
      </Loaded>
      {view === 'list' && !position && (
        <>
          {unlocated && <IconNote text={t('branch.unlocated')} />}
          <PillButton
            look="outline"
            label={t('branch.showDistances')}
            onPress={async () => setUnlocated(!(await ask()))}
          />
        </>
      )}
    </InnerPage>
  );
}
