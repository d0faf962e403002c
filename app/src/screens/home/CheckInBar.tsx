import {useNavigation} from '@react-navigation/native';
import Scan from 'iconsax-react-native/dist/esm/Scan';
import {useId, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {IconNote} from '../../components/IconNote';
import {ServerButton} from '../../components/ServerButton';
import {giveCameraHeadStart} from '../../device/cameraHeadStart';
import {usePalette} from '../../hooks/palette';
import {useOffline} from '../../store/connection';

/** What scrolls under the button melts into the page, with no cut edge. */
function Fade(): ReactNode {
  const id = useId();
  const {page} = usePalette();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 -top-8 h-8">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.95} stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** Home's main action, which stays in view. */
export function CheckInBar(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  return (
    <>
      <Fade />
      {offline && <IconNote tone="caution" text={t('home.checkInOffline')} />}
      <View onPointerDown={offline ? undefined : giveCameraHeadStart}>
        <ServerButton
          icon={Scan}
          label={t('scanner.title')}
          onPress={() =>
            giveCameraHeadStart().then(() => navigation.navigate('Door'))
          }
        />
      </View>
    </>
  );
}
