import {useEffect, useEffectEvent, useReducer, useRef, useState} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {checkCamera} from './cameraAccess.web';
import {claimCamera, stopCamera} from './cameraHeadStart.web';
import {backLenses, chooseLensAfter, streamFault} from './cameraStream.web';
import type {CameraFault, CodeCameraProps} from './cameraTypes';
import {loadFrameReader, type FrameReader} from './frameReader.web';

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
  const [{track, video}, setOpened] = useState<{
    track?: MediaStreamTrack;
    video?: HTMLVideoElement;
  }>({});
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
          setOpened({track: videoTrack, video: camera.video});
          void describe(videoTrack);
        }
      },
      error => wanted && reportFault(streamFault(error)),
    );
    return () => {
      wanted = false;
      setOpened({});
      stopCamera(opening);
    };
  }, [active, lensSwitches]);

  useEffect(() => {
    if (!video || frozen) {
      return;
    }
    let reading = true;
    const fail = (fault: CameraFault) => () => reading && reportFault(fault);
    const readFrames = async (readFrame: FrameReader): Promise<void> => {
      while (reading) {
        const text = await readFrame(video);
        if (reading && text) {
          reportCode(text);
        }
        await new Promise(resume => setTimeout(resume, PAUSE_BETWEEN_READS));
      }
    };
    // A frozen picture still shows the old code, so reading waits for a new one.
    const wasFrozen = video.paused && video.played.length > 0;
    const playing = video.play().then(() => wasFrozen && nextFrame(video));
    playing.catch(fail('failed'));
    loadFrameReader().then(
      readFrame =>
        playing.then(() => readFrames(readFrame)).catch(fail('failed')),
      fail('model_missing'),
    );
    return () => {
      reading = false;
      video.pause();
    };
  }, [video, frozen]);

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
