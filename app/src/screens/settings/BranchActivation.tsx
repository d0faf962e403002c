import type {Branch} from '@boxing-club/contract/subjects/branches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubText} from '../../components/ClubText';
import {ConfirmButton} from '../../components/ConfirmButton';
import {Loaded} from '../../components/states';
import {useEditBranch, useLivePassCount} from '../../hooks/branches';

function ClosingWarning({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <Loaded read={useLivePassCount(branchId)}>
      {({count}) => (
        <ClubText>{t('settings.closeWarning', {passes: count})}</ClubText>
      )}
    </Loaded>
  );
}

export function BranchActivation({
  branch: {id, name, active},
}: {
  branch: Branch;
}): ReactNode {
  const {t} = useTranslation();
  const saving = useEditBranch();
  const label = t(active ? 'settings.close' : 'settings.reopen');
  return (
    <ConfirmButton
      look={active ? 'danger' : 'outline'}
      label={label}
      question={{
        title: name,
        warning: active ? (
          <ClosingWarning branchId={id} />
        ) : (
          t('settings.reopenWarning')
        ),
        confirmLabel: label,
        onConfirm: () => saving.mutateAsync({id, body: {active: !active}}),
      }}
    />
  );
}
