import {SECOND} from '@boxing-club/contract/club-time';
import {knownCameraAccess} from './cameraAccess.web';
import {closeCameraStream, openCameraStream} from './cameraStream.web';

/** The camera is let go if no scanner has come for it by then. */
const UNCLAIMED_LIFE = 3 * SECOND;

/**
 * A browser needs the page's thread to get a camera going, and drawing the
 * scanner takes that thread. Most fingers stay down for longer than this anyway.
 */
const HEAD_START = 80;

let headStart: Promise<unknown> | undefined;
let early: Promise<MediaStream> | undefined;
let unclaimed: ReturnType<typeof setTimeout> | undefined;

/** Starts the camera, and says when to draw the scanner. It never prompts. */
export async function giveCameraHeadStart(): Promise<void> {
  if (!early && knownCameraAccess() === 'granted') {
    early = openCameraStream();
    headStart = Promise.race([
      // The scanner reports a failure when it claims the stream.
      early.catch(() => {}),
      new Promise(resolve => setTimeout(resolve, HEAD_START)),
    ]);
    unclaimed = setTimeout(
      () => claimCameraStream().then(closeCameraStream, () => {}),
      UNCLAIMED_LIFE,
    );
  }
  await headStart;
}

/** The stream that was given a head start, or else a new one. */
export function claimCameraStream(): Promise<MediaStream> {
  const stream = early ?? openCameraStream();
  early = undefined;
  clearTimeout(unclaimed);
  return stream;
}
