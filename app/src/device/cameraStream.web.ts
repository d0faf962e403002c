import AsyncStorage from '@react-native-async-storage/async-storage';
import type {CameraFault} from './cameraTypes';

const CHOSEN_LENS = 'device:camera-lens';

const openWith = (lens: MediaTrackConstraints): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({video: {...lens, width: {ideal: 1280}}});

/** Opens the lens that the member chose, or else the browser's own back one. */
export async function openCameraStream(): Promise<MediaStream> {
  const chosen = await AsyncStorage.getItem(CHOSEN_LENS);
  return chosen
    ? openWith({deviceId: {exact: chosen}}).catch(async () => {
        // Ids do not last for ever, and some listed lenses never open.
        await AsyncStorage.removeItem(CHOSEN_LENS);
        return openCameraStream();
      })
    : openWith({facingMode: 'environment'});
}

export const closeCameraStream = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

// Firefox has no `getCapabilities` on a listed device, and says it in the label.
const facesTheUser = (lens: MediaDeviceInfo): boolean =>
  (lens as InputDeviceInfo).getCapabilities?.().facingMode?.includes('user') ??
  /front/i.test(lens.label);

/** A browser picks one of these by itself, at times one that cannot focus. */
export async function backLenses(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(device => device.kind === 'videoinput' && !facesTheUser(device))
    .map(device => device.deviceId);
}

/** Keeps the lens after this one as the choice, for every later opening. */
export function chooseLensAfter(
  track: MediaStreamTrack,
  all: string[],
): Promise<void> {
  const place = all.indexOf(track.getSettings().deviceId ?? '');
  return AsyncStorage.setItem(CHOSEN_LENS, all[(place + 1) % all.length] ?? '');
}

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'blocked',
  SecurityError: 'blocked',
  NotFoundError: 'absent',
  OverconstrainedError: 'absent',
};

/** What an error of `openCameraStream` means. */
export const streamFault = (error: unknown): CameraFault =>
  FAULTS[(error as Error).name] ?? 'failed';
