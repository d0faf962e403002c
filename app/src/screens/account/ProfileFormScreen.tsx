import {dateInDigits} from '@boxing-club/contract/club-time';
import {
  Gender,
  ProfileInput,
  type User,
} from '@boxing-club/contract/subjects/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormChips, FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {PillButton} from '../../components/PillButton';
import {signOut, useAccount, useEditMe} from '../../hooks/account';
import {PrivacyLink} from './PrivacyLink';

function ProfileForm({user}: {user: User}): ReactNode {
  const {t} = useTranslation();
  const {firstName, lastName, birthDate, gender, consentAt} = user;
  const saving = useEditMe();
  const form = useClubForm(ProfileInput, {
    firstName,
    lastName,
    gender,
    birthDate: dateInDigits(birthDate ?? ''),
  });
  const isSetup = !consentAt;
  return (
    <FormPage
      title={t(isSetup ? 'profile.setupTitle' : 'profile.edit')}
      form={form}
      save={(_, {changes}) => saving.mutateAsync({body: changes})}
      saveLabel={isSetup ? t('profile.agree') : undefined}
      actions={
        isSetup && (
          <PillButton
            look="quiet"
            label={t('profile.signOut')}
            onPress={signOut}
          />
        )
      }>
      <FormText
        name="firstName"
        label={t('profile.firstName')}
        autoComplete="given-name"
      />
      <FormText
        name="lastName"
        label={t('profile.lastName')}
        autoComplete="family-name"
      />
      <FormText
        name="birthDate"
        label={t('profile.birthDate')}
        inputMode="decimal"
        placeholder={t('profile.datePattern')}
      />
      <FormChips
        name="gender"
        label={t('profile.genderOptional')}
        options={Gender.options.map(value => ({
          value,
          label: t(`profile.genders.${value}`),
        }))}
      />
      {isSetup && (
        <>
          <IconNote text={t('profile.consent')} />
          <PrivacyLink />
        </>
      )}
    </FormPage>
  );
}

/** Profile setup for a new member, and the same form for editing later. */
export function ProfileFormScreen(): ReactNode {
  const read = useAccount();
  // Setup has nothing to undo, and must offer Sign out with no signal too.
  if (read.data && !read.data.consentAt) {
    return <ProfileForm user={read.data} />;
  }
  return (
    <FreshRecord read={read} pick={user => user}>
      {user => <ProfileForm user={user} />}
    </FreshRecord>
  );
}
