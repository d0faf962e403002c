import {
  BranchInput,
  type Branch,
} from '@boxing-club/contract/subjects/branches';
import {
  readCoordinates,
  readDecimal,
  spacedPhone,
} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {useAddBranch, useBranch, useEditBranch} from '../../hooks/branches';
import type {OpenedWith} from '../../navigation/screenParams';
import {HoursFields, USUAL_WEEK} from './HoursFields';

interface DegreesProps {
  name: 'lat' | 'lng';
  label: string;
  placeholder: string;
}

/** A pair that is pasted into either field fills both. */
function DegreesField(props: DegreesProps): ReactNode {
  const form = useFormContext();
  const {field} = useController({name: props.name});
  const change = (text: string): void => {
    // Key by key, `43.2, 7` would pass for a whole pair.
    const pasted = Math.abs(text.length - String(field.value).length) !== 1;
    const pair = readCoordinates(text);
    if (pasted && Number.isNaN(readDecimal(text)) && 'value' in pair) {
      for (const [name, degrees] of Object.entries(pair.value)) {
        form.setValue(name, String(degrees), {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    } else {
      field.onChange(text);
    }
  };
  return <FormText {...props} inputMode="decimal" onChangeText={change} />;
}

function BranchForm({branch}: {branch?: Branch}): ReactNode {
  const {t} = useTranslation();
  const adding = useAddBranch();
  const editing = useEditBranch();
  const form = useClubForm(BranchInput, {
    ...(branch ?? {name: '', lat: '', lng: '', hours: USUAL_WEEK}),
    address: branch?.address ?? '',
    phone: spacedPhone(branch?.phone ?? ''),
  });
  return (
    <FormPage
      title={t(branch ? 'settings.nameAndPlace' : 'club.newBranch')}
      form={form}
      save={(clean, {attemptId, changes}) =>
        branch
          ? editing.mutateAsync({id: branch.id, body: changes})
          : adding.mutateAsync({body: {...clean, attemptId}})
      }>
      <FormText name="name" label={t('settings.name')} />
      <FormText name="address" label={t('settings.address')} />
      <FormText name="phone" label={t('settings.phone')} inputMode="tel" />
      <DegreesField
        name="lat"
        label={t('settings.latitude')}
        placeholder="43.2389"
      />
      <DegreesField
        name="lng"
        label={t('settings.longitude')}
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

function SavedBranchForm({branchId}: {branchId: string}): ReactNode {
  return (
    <FreshRecord read={useBranch(branchId)} pick={branch => branch}>
      {branch => <BranchForm branch={branch} />}
    </FreshRecord>
  );
}

export function BranchEditorScreen({
  route,
}: OpenedWith<'BranchEditor'>): ReactNode {
  const {branchId} = route.params;
  return branchId ? <SavedBranchForm branchId={branchId} /> : <BranchForm />;
}
