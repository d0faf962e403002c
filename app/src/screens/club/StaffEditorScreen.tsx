import {StaffInput} from '@boxing-club/contract/subjects/staff';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BranchChips} from '../../components/form/BranchChips';
import {FormChips, FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {useSaveStaff} from '../../hooks/club';
import type {OpenedWith} from '../../navigation/screenParams';
import {nameInWords} from '../../text/phrases';

const ADMIN_ROLES = ['branch_admin', 'club_admin'] as const;

export function StaffEditorScreen({
  route,
}: OpenedWith<'StaffEditor'>): ReactNode {
  const {t} = useTranslation();
  const {person} = route.params;
  const saving = useSaveStaff();
  const form = useClubForm(
    StaffInput,
    person
      ? {...person, phone: spacedPhone(person.phone)}
      : {phone: '', roles: ['member'], staffBranchIds: []},
  );
  const runsDesk = useWatch({control: form.control, name: 'roles'}).includes(
    'branch_admin',
  );
  return (
    <FormPage
      title={person ? nameInWords(person) : t('club.newStaff')}
      form={form}
      save={body =>
        saving.mutateAsync({
          body: runsDesk ? body : {...body, staffBranchIds: []},
        })
      }>
      <FormText
        name="phone"
        label={t('signIn.phone')}
        inputMode="tel"
        readOnly={Boolean(person)}
      />
      <FormChips
        name="roles"
        label={t('club.roles')}
        options={ADMIN_ROLES.map(value => ({value, label: t(`role.${value}`)}))}
      />
      {runsDesk && (
        <BranchChips name="staffBranchIds" label={t('nav.branches')} />
      )}
      <IconNote text={t('club.rolesHint')} />
    </FormPage>
  );
}
