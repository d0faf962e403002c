import type {Icon} from 'iconsax-react-native';
import Camera from 'iconsax-react-native/dist/esm/Camera';
import CameraSlash from 'iconsax-react-native/dist/esm/CameraSlash';
import Lock from 'iconsax-react-native/dist/esm/Lock';
import Refresh2 from 'iconsax-react-native/dist/esm/Refresh2';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerPage} from '../../components/InnerPage';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {Empty} from '../../components/states';
import {openAppSettings} from '../../device/cameraAccess';
import type {CameraObstacle} from './useCameraState';

const ICONS: Record<CameraObstacle, Icon> = {
  unasked: Camera,
  denied: CameraSlash,
  blocked: Lock,
  absent: CameraSlash,
  model_missing: Refresh2,
  failed: Warning2,
  unlisted: Refresh2,
};

interface Props {
  obstacle: CameraObstacle;
  onAsk: () => void;
  children: ReactNode;
}

/** Why there is no picture, and the way forward. */
export function CameraObstaclePage({
  obstacle,
  onAsk,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const blocked = obstacle === 'blocked';
  const toSettings = blocked || obstacle === 'denied' ? openAppSettings : null;
  // Apple rejects a button that says "Allow" ahead of the system's own prompt.
  const mayPrompt = obstacle === 'unasked' || obstacle === 'denied';
  const askButton = (
    <PillButton
      look={blocked && toSettings ? 'outline' : 'main'}
      label={t(mayPrompt ? 'camera.continue' : 'common.retry')}
      onPress={onAsk}
    />
  );
  return (
    <InnerPage
      title={t('scanner.title')}
      actions={
        <>
          <IconNote text={t('camera.deskCanHelp')} />
          {!blocked && obstacle !== 'unlisted' && askButton}
          {toSettings && (
            <PillButton
              look={blocked ? 'main' : 'outline'}
              label={t('common.openSettings')}
              onPress={toSettings}
            />
          )}
          {blocked && askButton}
        </>
      }>
      <Empty
        icon={ICONS[obstacle]}
        title={t(`camera.${obstacle}.title`)}
        hint={t(
          blocked && !toSettings
            ? 'camera.blocked.inBrowser'
            : `camera.${obstacle}.why`,
        )}
      />
      {children}
    </InnerPage>
  );
}
