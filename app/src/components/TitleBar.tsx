import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ClubText} from './ClubText';
import {RoundButton} from './RoundButton';

interface Props {
  title: string;
  onBack?: () => void;
}

/** An inner screen's header. */
export function TitleBar({title, onBack}: Props): ReactNode {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-2 px-5 pb-1"
      style={{paddingTop: top + 12}}>
      <View className="h-12 w-12">
        {onBack && (
          <RoundButton
            look="outline"
            icon={ArrowLeft2}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <ClubText
        kind="heading"
        role="heading"
        centred
        numberOfLines={2}
        className="flex-1">
        {title}
      </ClubText>
      <View className="w-12" />
    </View>
  );
}
