import type {CameraFault} from './cameraTypes';

export const openCameraStream = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1280}},
  });

export const closeCameraStream = (stream: MediaStream): void =>
  stream.getTracks().forEach(track => track.stop());

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'blocked',
  SecurityError: 'blocked',
  NotFoundError: 'absent',
  OverconstrainedError: 'absent',
};

/** What an error of `openCameraStream` means. */
export const streamFault = (error: unknown): CameraFault =>
  FAULTS[(error as Error).name] ?? 'failed';
