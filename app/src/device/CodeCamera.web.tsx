import {useEffect, useEffectEvent, useReducer, useRef, useState} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {checkCamera} from './cameraAccess.web';
import {
  claimCamera,
  stopCamera,
  type RunningCamera,
} from './cameraHeadStart.web';
import {backLenses, chooseLensAfter, streamFault} from './cameraStream.web';
import type {CameraFault, CodeCameraProps} from './cameraTypes';
import {loadFrameReader} from './frameReader.web';

export type {CameraFault};

/** Leaves the main thread to taps and drawing between two frames. */
const PAUSE_BETWEEN_READS = 50;

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

// Firefox before 132 has no `getCapabilities`.
const hasTorch = (track: MediaStreamTrack): boolean =>
  Boolean((track.getCapabilities?.() as {torch?: boolean} | undefined)?.torch);

/** A failure here is left for the scanner, which tries again and reports it. */
export function warmUpScanner(): void {
  loadFrameReader().catch(() => {});
  checkCamera().catch(() => {});
}

export function CodeCamera({
  active,
  frozen,
  torch,
  onCode,
  onReady,
  onFault,
}: CodeCameraProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const starting = useRef<Promise<RunningCamera>>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const [lensSwitches, reopen] = useReducer((count: number) => count + 1, 0);
  const reportCode = useEffectEvent(onCode);
  const reportReady = useEffectEvent(onReady);
  const reportFault = useEffectEvent(onFault);

  useEffect(() => {
    if (!active) {
      return;
    }
    let wanted = true;
    const opening = claimCamera();
    starting.current = opening;
    const describe = async (opened: MediaStreamTrack): Promise<void> => {
      const lenses = await backLenses().catch(() => []);
      const switchLens = (): void =>
        void chooseLensAfter(opened, lenses).then(reopen);
      if (wanted) {
        reportReady({
          hasTorch: hasTorch(opened),
          ...(lenses.length > 1 && {switchLens}),
        });
      }
    };
    opening.then(
      camera => {
        const [videoTrack] = camera.stream.getVideoTracks();
        if (wanted && videoTrack) {
          videoTrack.onended = () => reportFault('failed');
          holder.current?.replaceChildren(camera.video);
          setTrack(videoTrack);
          void describe(videoTrack);
        }
      },
      error => wanted && reportFault(streamFault(error)),
    );
    return () => {
      wanted = false;
      setTrack(null);
      stopCamera(opening);
    };
  }, [active, lensSwitches]);

  useEffect(() => {
    if (!active || frozen || !starting.current) {
      return;
    }
    let reading = true;
    let shown: HTMLVideoElement | undefined;
    const fail = (fault: CameraFault) => () => reading && reportFault(fault);
    const readFrames = async ({video}: RunningCamera): Promise<void> => {
      shown = video;
      const [readFrame] = await Promise.all([
        loadFrameReader().catch(fail('model_missing')),
        freshFrame(video),
      ]);
      while (reading && readFrame) {
        const text = await readFrame(video);
        if (reading && text) {
          reportCode(text);
        }
        await new Promise(resume => setTimeout(resume, PAUSE_BETWEEN_READS));
      }
    };
    starting.current.then(
      camera => reading && readFrames(camera).catch(fail('failed')),
      // The effect above reports it.
      () => {},
    );
    return () => {
      reading = false;
      shown?.pause();
    };
  }, [active, lensSwitches, frozen]);

  const lit = torch && !frozen;
  useEffect(() => {
    if (track && hasTorch(track)) {
      const advanced = [{torch: lit} as MediaTrackConstraintSet];
      // A torch that will not light is no reason to stop scanning.
      track.applyConstraints({advanced}).catch(() => {});
    }
  }, [track, lit]);

  return <div ref={holder} aria-hidden style={FILL} />;
}

const nextFrame = (video: HTMLVideoElement): Promise<unknown> =>
  new Promise(resolve =>
    'requestVideoFrameCallback' in video
      ? video.requestVideoFrameCallback(resolve)
      : setTimeout(resolve, PAUSE_BETWEEN_READS),
  );

/** A frozen picture still shows the old code, so reading waits for a new one. */
async function freshFrame(video: HTMLVideoElement): Promise<void> {
  const wasFrozen = video.paused && video.played.length > 0;
  if (video.paused || video.readyState < video.HAVE_CURRENT_DATA) {
    await video.play();
  }
  if (wasFrozen) {
    await nextFrame(video);
  }
}
