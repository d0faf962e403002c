import {dateInDigits} from '@boxing-club/contract/club-time';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {ConfirmButton} from '../../components/ConfirmButton';
import {InnerPage} from '../../components/InnerPage';
import {InstallHint} from '../../components/InstallHint';
import {LanguageChips} from '../../components/LanguageChips';
import {PillButton} from '../../components/PillButton';
import {ServerButton} from '../../components/ServerButton';
import {signOut, useDeleteMe, useMe} from '../../hooks/account';
import {DeletionWarning} from './DeletionWarning';
import {PrivacyLink} from './PrivacyLink';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const deleting = useDeleteMe();
  return (
    <InnerPage
      title={t('profile.title')}
      actions={
        <>
          <PillButton
            look="outline"
            label={t('profile.signOut')}
            onPress={signOut}
          />
          <ConfirmButton
            look="danger"
            label={t('profile.delete')}
            question={{
              title: t('profile.deleteTitle'),
              warning: <DeletionWarning />,
              confirmLabel: t('profile.deleteForGood'),
              onConfirm: () => deleting.mutateAsync(),
            }}
          />
        </>
      }>
      <Card>
        <FactRow label={t('profile.firstName')} value={me.firstName} />
        <FactRow label={t('profile.lastName')} value={me.lastName} />
        <FactRow label={t('signIn.phone')} value={spacedPhone(me.phone)} />
        <FactRow
          label={t('profile.birthDate')}
          value={dateInDigits(me.birthDate ?? '')}
        />
        <FactRow
          label={t('profile.gender')}
          value={t(`profile.genders.${me.gender}`)}
        />
        <ServerButton
          small
          look="outline"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Card>
      <LanguageChips />
      <InstallHint />
      <PrivacyLink />
    </InnerPage>
  );
}
