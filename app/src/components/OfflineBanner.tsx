import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOffline} from '../store/connection';
import {ClubText} from './ClubText';
import {Glyph} from './Glyph';

export function OfflineBanner(): ReactNode {
  const {t} = useTranslation();
  return (
    useOffline() && (
      <View
        role="alert"
        className="mx-5 mt-2 flex-row items-center justify-center gap-2 rounded-field bg-warning px-4 py-2">
        <Glyph icon={CloudCross} color="night" size={20} />
        <ClubText kind="small" tone="night" className="shrink">
          {t('common.offline')}
        </ClubText>
      </View>
    )
  );
}
