import {SECOND} from '@boxing-club/contract/club-time';
import {knownCameraAccess} from './cameraAccess.web';
import {closeCameraStream, openCameraStream} from './cameraStream.web';

/** The camera is let go if no scanner has come for it by then. */
const UNCLAIMED_LIFE = 3 * SECOND;

let early: Promise<MediaStream> | undefined;
let unclaimed: ReturnType<typeof setTimeout> | undefined;

/** Starts the camera while the scanner is still being drawn. It never prompts. */
export function giveCameraHeadStart(): void {
  if (!early && knownCameraAccess() === 'granted') {
    early = openCameraStream();
    // The scanner reports a failure when it claims the stream.
    early.catch(() => {});
    unclaimed = setTimeout(
      () => claimCameraStream().then(closeCameraStream, () => {}),
      UNCLAIMED_LIFE,
    );
  }
}

/** The stream that was given a head start, or else a new one. */
export function claimCameraStream(): Promise<MediaStream> {
  const stream = early ?? openCameraStream();
  early = undefined;
  clearTimeout(unclaimed);
  return stream;
}
