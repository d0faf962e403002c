import {
  CoachInput,
  type CoachWithPhone,
} from '@boxing-club/contract/subjects/coaches';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BranchChips} from '../../components/form/BranchChips';
import {FormText, FormToggle} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {PhotoButton} from '../../components/PhotoButton';
import {Portrait} from '../../components/Portrait';
import {
  useAddCoach,
  useCoachWithPhone,
  useEditCoach,
  useSetCoachPhoto,
} from '../../hooks/coaches';
import type {OpenedWith} from '../../navigation/screenParams';

function CoachFields(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <FormText name="phone" label={t('signIn.phone')} inputMode="tel" />
      <FormText name="displayName" label={t('club.coachName')} />
      <FormText name="bio" label={t('club.bio')} multiline />
      <BranchChips name="branchIds" label={t('nav.branches')} />
    </>
  );
}

function NewCoach(): ReactNode {
  const {t} = useTranslation();
  const adding = useAddCoach();
  const form = useClubForm(CoachInput, {
    phone: '',
    displayName: '',
    bio: '',
    branchIds: [],
  });
  return (
    <FormPage
      title={t('club.newCoach')}
      form={form}
      save={(clean, {attemptId}) =>
        adding.mutateAsync({body: {...clean, attemptId}})
      }>
      <CoachFields />
      <IconNote text={t('club.photoLater')} />
    </FormPage>
  );
}

interface FormProps {
  coach: CoachWithPhone;
  /** Saved as soon as it is chosen, so it follows the server. */
  photoUrl: string | null;
}

function CoachForm({coach, photoUrl}: FormProps): ReactNode {
  const {t} = useTranslation();
  const {id} = coach;
  const editing = useEditCoach();
  const settingPhoto = useSetCoachPhoto();
  const form = useClubForm(CoachInput, {
    ...coach,
    phone: spacedPhone(coach.phone),
  });
  return (
    <FormPage
      title={coach.displayName}
      form={form}
      save={(_, {changes, changesInList}) =>
        editing.mutateAsync({
          id,
          body: {
            ...changes,
            branchIds: undefined,
            branchChanges: changesInList(each => each.branchIds),
          },
        })
      }>
      <View className="items-center gap-3">
        <Portrait url={photoUrl} size={128} />
        <PhotoButton
          label={t('photos.choose')}
          upload={photo => settingPhoto.mutateAsync({id, form: photo})}
        />
      </View>
      <CoachFields />
      <FormToggle name="active" label={t('club.coachWorks')} />
      <IconNote text={t('club.coachNote')} />
      <IconNote text={t('club.coachPhoneNote')} />
    </FormPage>
  );
}

function KnownCoach({id}: {id: string}): ReactNode {
  const read = useCoachWithPhone(id);
  return (
    <FreshRecord read={read} pick={coach => coach}>
      {coach => (
        <CoachForm coach={coach} photoUrl={(read.data ?? coach).photoUrl} />
      )}
    </FreshRecord>
  );
}

export function CoachEditorScreen({
  route,
}: OpenedWith<'CoachEditor'>): ReactNode {
  const {coachId} = route.params;
  return coachId ? <KnownCoach id={coachId} /> : <NewCoach />;
}
