import {SECOND} from '@boxing-club/contract/club-time';
import {knownCameraAccess} from './cameraAccess.web';
import {closeCameraStream, openCameraStream} from './cameraStream.web';

/** The camera is let go if no scanner has come for it by then. */
const UNCLAIMED_LIFE = 3 * SECOND;

/**
 * A browser needs the page's thread to get a camera going, and drawing the
 * scanner takes that thread. A finger stays down about this long anyway.
 */
const HEAD_START = 120;

/** A stream, and the element that shows it. */
export interface RunningCamera {
  stream: MediaStream;
  video: HTMLVideoElement;
}

async function startCamera(): Promise<RunningCamera> {
  const stream = await openCameraStream();
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    srcObject: stream,
  });
  video.style.cssText = 'width: 100%; height: 100%; object-fit: cover';
  return {stream, video};
}

/** Also closes a camera that opens only after it was given up. */
export const stopCamera = (starting: Promise<RunningCamera>): void =>
  void starting.then(
    ({stream}) => closeCameraStream(stream),
    () => {},
  );

let early: Promise<RunningCamera> | undefined;
let headStart: Promise<unknown> | undefined;
let unclaimed: ReturnType<typeof setTimeout> | undefined;

/** Starts the camera, and says when to draw the scanner. It never prompts. */
export async function giveCameraHeadStart(): Promise<void> {
  if (!early && knownCameraAccess() === 'granted') {
    early = startCamera();
    headStart = Promise.race([
      // The scanner reports a failure when it claims the camera.
      early.then(({video}) => video.play()).catch(() => {}),
      new Promise(resolve => setTimeout(resolve, HEAD_START)),
    ]);
    unclaimed = setTimeout(() => stopCamera(claimCamera()), UNCLAIMED_LIFE);
  }
  await headStart;
}

/** The camera that was given a head start, or else a new one. */
export function claimCamera(): Promise<RunningCamera> {
  const camera = early ?? startCamera();
  early = undefined;
  clearTimeout(unclaimed);
  return camera;
}
