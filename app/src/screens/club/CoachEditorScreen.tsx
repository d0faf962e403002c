import {CoachInput, type Coach} from '@boxing-club/contract/subjects/coaches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BranchChips} from '../../components/form/BranchChips';
import {FormText, FormToggle} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {PhotoButton} from '../../components/PhotoButton';
import {Portrait} from '../../components/Portrait';
import {
  useAddCoach,
  useCoaches,
  useEditCoach,
  useSetCoachPhoto,
} from '../../hooks/coaches';
import type {OpenedWith} from '../../navigation/screenParams';

const CoachEdit = CoachInput.omit({phone: true});

function CoachFields(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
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
      save={body => adding.mutateAsync({body})}>
      <FormText name="phone" label={t('signIn.phone')} inputMode="tel" />
      <CoachFields />
      <IconNote text={t('club.photoLater')} />
    </FormPage>
  );
}

function KnownCoach({coach}: {coach: Coach}): ReactNode {
  const {t} = useTranslation();
  const {id} = coach;
  const editing = useEditCoach();
  const settingPhoto = useSetCoachPhoto();
  const {photoUrl} = useCoaches().data?.find(each => each.id === id) ?? coach;
  const form = useClubForm(CoachEdit, coach);
  return (
    <FormPage
      title={coach.displayName}
      form={form}
      save={body => editing.mutateAsync({id, body})}>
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
    </FormPage>
  );
}

export function CoachEditorScreen({
  route,
}: OpenedWith<'CoachEditor'>): ReactNode {
  const {coach} = route.params;
  return coach ? <KnownCoach coach={coach} /> : <NewCoach />;
}
