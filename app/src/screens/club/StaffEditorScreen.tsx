import {
  ADMIN_ROLES,
  NewStaffInput,
  StaffInput,
  rightsOf,
  type StaffMember,
} from '@boxing-club/contract/subjects/staff';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../components/Card';
import {BranchChips} from '../../components/form/BranchChips';
import {FormChips, FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {useAddStaff, useEditStaff, useStaffList} from '../../hooks/club';
import type {OpenedWith} from '../../navigation/screenParams';
import {nameInWords} from '../../text/phrases';

const RightsInput = StaffInput.transform(rightsOf);

function RoleFields(): ReactNode {
  const {t} = useTranslation();
  const runsDesk = useWatch({name: 'roles'}).includes('branch_admin');
  return (
    <>
      <FormChips
        name="roles"
        label={t('club.roles')}
        options={ADMIN_ROLES.map(value => ({value, label: t(`role.${value}`)}))}
      />
      {runsDesk && (
        <BranchChips name="staffBranchIds" label={t('nav.branches')} />
      )}
    </>
  );
}

function NewStaff(): ReactNode {
  const {t} = useTranslation();
  const adding = useAddStaff();
  const form = useClubForm(NewStaffInput, {
    phone: '',
    roles: [],
    staffBranchIds: [],
  });
  return (
    <FormPage
      title={t('club.newStaff')}
      form={form}
      save={(clean, {attemptId}) =>
        adding.mutateAsync({body: {...clean, attemptId}})
      }>
      <FormText name="phone" label={t('signIn.phone')} inputMode="tel" />
      <RoleFields />
      <IconNote text={t('club.rolesHint')} />
    </FormPage>
  );
}

function RolesForm({user}: {user: StaffMember}): ReactNode {
  const {t} = useTranslation();
  const editing = useEditStaff();
  const form = useClubForm(RightsInput, user);
  return (
    <FormPage
      title={nameInWords(user)}
      form={form}
      save={(_, {changes, changesInList}) =>
        editing.mutateAsync({
          id: user.userId,
          body: {
            clubAdmin: changes.clubAdmin,
            branchChanges: changesInList(each => each.staffBranchIds),
          },
        })
      }>
      <FactRow label={t('signIn.phone')} value={spacedPhone(user.phone)} />
      <RoleFields />
    </FormPage>
  );
}

function KnownStaff({id}: {id: string}): ReactNode {
  return (
    <FreshRecord
      read={useStaffList()}
      pick={staff => staff.find(({userId}) => userId === id)}>
      {user => <RolesForm user={user} />}
    </FreshRecord>
  );
}

export function StaffEditorScreen({
  route,
}: OpenedWith<'StaffEditor'>): ReactNode {
  const {userId} = route.params;
  return userId ? <KnownStaff id={userId} /> : <NewStaff />;
}
