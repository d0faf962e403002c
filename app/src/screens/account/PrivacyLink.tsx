import {useMutation} from '@tanstack/react-query';
import ExportSquare from 'iconsax-react-native/dist/esm/ExportSquare';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {FailureNote} from '../../components/ErrorNote';
import {PillButton} from '../../components/PillButton';
import {useClubInfo} from '../../hooks/club';

/** Opens the club's privacy policy, if its server names one. */
export function PrivacyLink(): ReactNode {
  const {t} = useTranslation();
  const url = useClubInfo().data?.privacyUrl;
  const opening = useMutation({
    mutationFn: (address: string) => Linking.openURL(address),
  });
  return url ? (
    <>
      <PillButton
        small
        look="quiet"
        icon={ExportSquare}
        label={t('profile.privacy')}
        onPress={() => opening.mutate(url)}
      />
      <FailureNote error={opening.error} />
    </>
  ) : null;
}
