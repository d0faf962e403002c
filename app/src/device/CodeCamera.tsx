import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  useCodeScanner,
  type CameraDevice,
  type CameraRuntimeError,
} from 'react-native-vision-camera';
import type {CameraFault, CodeCameraProps} from './cameraTypes';
import {likeliestCode} from './likeliestCode';

export type {CameraFault};

/**
 * On Android the library reads its list of cameras once, and if CameraX was not
 * ready by then it stays empty. Its view needs no more than an id, which CameraX
 * resolves afresh, and phones give their main back camera this one.
 */
const UNLISTED_ANDROID_CAMERA = {
  id: '0',
  position: 'back',
  hasTorch: false,
} as CameraDevice;

// Keyed by string: the native side sends codes that the library's type omits.
const FAULTS: Record<string, CameraFault> = {
  'permission/camera-permission-denied': 'blocked',
  'system/camera-is-restricted': 'blocked',
  'device/no-device': 'absent',
  'device/camera-not-available-on-simulator': 'absent',
  'code-scanner/cannot-load-model': 'model_missing',
};

/** `RecoverableError` in CameraError.kt: CameraX reopens the camera by itself. */
const PASSING_ERROR: string = 'session/recoverable-error';

/** ML Kit's missing model arrives as `unknown/unknown`, with these words. */
const MODEL_MISSING = /module to be downloaded|load.*(barcode|mlkit).*module/i;

function faultOf(
  {code, message}: CameraRuntimeError,
  device: CameraDevice,
): CameraFault {
  if (MODEL_MISSING.test(message)) {
    return 'model_missing';
  }
  const noSuchId =
    device === UNLISTED_ANDROID_CAMERA && code === 'unknown/unknown';
  return noSuchId ? 'unlisted' : (FAULTS[code] ?? 'failed');
}

/** The phones' scanner is part of the app: there is nothing to fetch. */
export function warmUpScanner(): void {}

export function CodeCamera({
  active,
  frozen,
  torch,
  onCode,
  onReady,
  onFault,
}: CodeCameraProps): ReactElement | null {
  const listIsEmpty = useCameraDevices().length === 0;
  const device =
    useCameraDevice('back') ??
    (listIsEmpty && Platform.OS === 'android'
      ? UNLISTED_ANDROID_CAMERA
      : undefined);
  const camera = useRef<Camera>(null);
  const [started, setStarted] = useState(false);
  const scanning = active && !frozen;

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => {
      const text = likeliestCode(codes.map(code => code.value ?? ''));
      // Frames that were already being read still arrive after a stop.
      if (scanning && text) {
        onCode(text);
      }
    },
  });

  const reportAbsent = useEffectEvent(() => onFault('absent'));
  useEffect(() => {
    if (active && !device) {
      reportAbsent();
    }
  }, [active, device]);

  if (!device) {
    return null;
  }

  const focusAt = ({nativeEvent}: GestureResponderEvent): void => {
    const point = {x: nativeEvent.locationX, y: nativeEvent.locationY};
    // It rejects on a fixed lens, or when a second tap overtakes the first.
    camera.current?.focus(point).catch(() => {});
  };

  return (
    <Pressable
      accessible={false}
      onPress={focusAt}
      style={StyleSheet.absoluteFill}>
      <Camera
        ref={camera}
        style={StyleSheet.absoluteFill}
        device={device}
        // An inactive session keeps its set-up and last frame, and is quick to
        // resume, so it serves for freezing too.
        isActive={scanning}
        // A SurfaceView ignores rounded corners and screen transitions.
        androidPreviewViewType="texture-view"
        // Android drops a torch that is set before the camera runs.
        torch={torch && scanning && started && device.hasTorch ? 'on' : 'off'}
        codeScanner={codeScanner}
        onStarted={() => {
          setStarted(true);
          onReady({hasTorch: device.hasTorch});
        }}
        onStopped={() => setStarted(false)}
        onError={error => {
          // Losing the camera while in the background is no fault.
          if (active && error.code !== PASSING_ERROR) {
            onFault(faultOf(error, device));
          }
        }}
      />
    </Pressable>
  );
}
