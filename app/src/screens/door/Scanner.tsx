import {useIsFocused, useNavigation} from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import Convertshape from 'iconsax-react-native/dist/esm/Convertshape';
import Flash from 'iconsax-react-native/dist/esm/Flash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {InnerPage} from '../../components/InnerPage';
import {RoundButton} from '../../components/RoundButton';
import type {ReadyCamera} from '../../device/cameraTypes';
import {CodeCamera} from '../../device/CodeCamera';
import {useInForeground} from '../../hooks/foreground';
import {useOffline} from '../../store/connection';
import {CameraObstaclePage} from './CameraObstaclePage';
import {Checking, useCheckingWords} from './Checking';
import {DemoCodes} from './DemoCodes';
import type {ScannerNote} from './doorFlow';
import {useCameraState} from './useCameraState';
import {Viewfinder} from './Viewfinder';

interface Props {
  frozen: boolean;
  sending: boolean;
  note?: ScannerNote;
  onCode: (text: string) => void;
}

export function Scanner({frozen, sending, note, onCode}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const camera = useCameraState();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  // A scan is never queued, so none is taken while offline.
  const offline = useOffline();
  const checkingWords = useCheckingWords(sending);
  const [{hasTorch, switchLens}, setReady] = useState<ReadyCamera>({
    hasTorch: false,
  });
  const [torch, setTorch] = useState(false);

  const demoCodes = <DemoCodes disabled={frozen || offline} onCode={onCode} />;
  if (camera.state !== 'granted') {
    return sending || camera.state === 'checking' ? (
      <InnerPage title={t('scanner.title')}>
        {sending && <Checking />}
      </InnerPage>
    ) : (
      <CameraObstaclePage obstacle={camera.state} onAsk={camera.ask}>
        {demoCodes}
      </CameraObstaclePage>
    );
  }

  const hint = offline ? 'offline' : (note ?? 'hint');
  return (
    <View className="flex-1 overflow-hidden bg-night">
      {focused && <StatusBar barStyle="light-content" />}
      <CodeCamera
        active={focused && inForeground}
        frozen={frozen || offline}
        torch={torch}
        onCode={onCode}
        onReady={setReady}
        onFault={camera.onFault}
      />
      <Viewfinder
        refusal={
          hint === 'not_club_code' ? t('verdict.not_club_code') : undefined
        }
        caption={sending ? checkingWords : t(`scanner.${hint}`)}
        busy={sending}
        taken={frozen}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-5 flex-row gap-3"
        style={{top: insets.top + 12}}>
        <RoundButton
          look="overCamera"
          icon={ArrowLeft2}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <View pointerEvents="none" className="flex-1" />
        {switchLens && (
          <RoundButton
            look="overCamera"
            icon={Convertshape}
            label={t('scanner.switchLens')}
            onPress={switchLens}
          />
        )}
        {hasTorch && (
          <RoundButton
            look={torch ? 'lit' : 'overCamera'}
            icon={Flash}
            label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
      <View className="px-3" style={{marginBottom: insets.bottom + 12}}>
        {demoCodes}
      </View>
    </View>
  );
}
