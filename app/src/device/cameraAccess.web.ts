import {browserPermission} from './browserPermission.web';
import {
  closeCameraStream,
  openCameraStream,
  streamFault,
} from './cameraStream.web';
import type {CameraAccess} from './cameraTypes';

export type {CameraAccess};

// Firefox and Safari can grant the camera for one visit and still say "prompt".
let lastAnswer: CameraAccess = 'unasked';

async function hasCamera(): Promise<boolean> {
  // A page that is not on HTTPS or localhost has no `mediaDevices` at all.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(device => device.kind === 'videoinput');
}

let lastingGrant = false;

/**
 * A grant that the last check found. A browser's check takes as long as the
 * camera's start, so the scanner goes ahead on this.
 */
export const knownCameraAccess = (): CameraAccess | null =>
  lastingGrant ? 'granted' : null;

/** Never prompts. */
export async function checkCamera(): Promise<CameraAccess> {
  const [present, state] = await Promise.all([
    hasCamera(),
    browserPermission('camera'),
  ]);
  lastingGrant = present && state === 'granted';
  if (!present) {
    return 'absent';
  }
  if (state === 'granted') {
    return 'granted';
  }
  return state === 'denied' ? 'blocked' : lastAnswer;
}

export async function requestCamera(): Promise<CameraAccess> {
  if (!(await hasCamera())) {
    return 'absent';
  }
  const fault = await openCameraStream().then(closeCameraStream, streamFault);
  if (fault === 'absent') {
    return 'absent';
  }
  // A busy or broken camera is no refusal: the scanner reports that itself.
  lastAnswer = fault === 'blocked' ? 'denied' : 'granted';
  return fault === 'blocked' && (await browserPermission('camera')) === 'denied'
    ? 'blocked'
    : lastAnswer;
}

/** A page cannot open the browser's settings. */
export const openAppSettings: (() => Promise<void>) | null = null;
