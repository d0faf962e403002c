import {BranchInput} from '@boxing-club/contract/subjects/branches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {useEditBranch} from '../../hooks/branches';
import type {OpenedWith} from '../../navigation/screenParams';
import {HoursFields} from './HoursFields';

const HoursInput = BranchInput.pick({hours: true});

export function HoursEditorScreen({
  route,
}: OpenedWith<'HoursEditor'>): ReactNode {
  const {t} = useTranslation();
  const {id, hours} = route.params.branch;
  const saving = useEditBranch();
  const form = useClubForm(HoursInput, {hours});
  return (
    <FormPage
      title={t('hours.title')}
      form={form}
      save={body => saving.mutateAsync({id, body})}>
      <HoursFields />
      <IconNote tone="caution" text={t('hours.bookingsNote')} />
    </FormPage>
  );
}
