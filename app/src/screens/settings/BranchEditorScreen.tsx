import {BranchInput} from '@boxing-club/contract/subjects/branches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {useAddBranch, useEditBranch} from '../../hooks/branches';
import type {OpenedWith} from '../../navigation/screenParams';
import {HoursFields, USUAL_WEEK} from './HoursFields';

export function BranchEditorScreen({
  route,
}: OpenedWith<'BranchEditor'>): ReactNode {
  const {t} = useTranslation();
  const {branch} = route.params;
  const adding = useAddBranch();
  const editing = useEditBranch();
  const form = useClubForm(
    BranchInput,
    branch ?? {name: '', lat: '', lng: '', hours: USUAL_WEEK},
  );
  return (
    <FormPage
      title={t(branch ? 'settings.nameAndPlace' : 'club.newBranch')}
      form={form}
      save={({name, lat, lng, hours}) =>
        branch
          ? editing.mutateAsync({id: branch.id, body: {name, lat, lng}})
          : adding.mutateAsync({body: {name, lat, lng, hours}})
      }>
      <FormText name="name" label={t('settings.name')} />
      <FormText
        name="lat"
        label={t('settings.latitude')}
        inputMode="decimal"
        placeholder="43.2389"
      />
      <FormText
        name="lng"
        label={t('settings.longitude')}
        inputMode="decimal"
        placeholder="76.8897"
      />
      <IconNote text={t('settings.placeHint')} />
      {!branch && (
        <Section title={t('hours.title')}>
          <HoursFields />
        </Section>
      )}
    </FormPage>
  );
}
