import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {CSSProperties, ReactElement} from 'react';
import {
  closeCameraStream,
  openCameraStream,
  streamFault,
} from './cameraStream.web';
import type {CameraFault, CodeCameraProps} from './cameraTypes';
import {loadFrameReader, type FrameReader} from './frameReader.web';

export type {CameraFault};

/** Leaves the main thread to taps and drawing between two frames. */
const PAUSE_BETWEEN_READS = 50;

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

// Firefox before 132 has no `getCapabilities`.
const hasTorch = (track: MediaStreamTrack): boolean =>
  Boolean((track.getCapabilities?.() as {torch?: boolean} | undefined)?.torch);

/** A failure here is left for the scanner, which tries again and reports it. */
export function warmUpScanner(): void {
  loadFrameReader().catch(() => {});
}

export function CodeCamera({
  active,
  frozen,
  torch,
  onCode,
  onReady,
  onFault,
}: CodeCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const reportCode = useEffectEvent(onCode);
  const reportReady = useEffectEvent(onReady);
  const reportFault = useEffectEvent(onFault);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) {
      return;
    }
    let wanted = true;
    warmUpScanner();
    const opening = openCameraStream();
    opening.then(
      stream => {
        const [videoTrack] = stream.getVideoTracks();
        if (wanted && videoTrack) {
          videoTrack.onended = () => reportFault('failed');
          video.srcObject = stream;
          setTrack(videoTrack);
          reportReady({hasTorch: hasTorch(videoTrack)});
        }
      },
      error => wanted && reportFault(streamFault(error)),
    );
    return () => {
      wanted = false;
      setTrack(null);
      // Also closes a stream that opens only after the scanner was left.
      opening.then(closeCameraStream, () => {});
    };
  }, [active]);

  useEffect(() => {
    const video = videoRef.current;
    if (!track || frozen || !video) {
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
    // Reading waits for a fresh frame: the frozen one still shows the old code.
    const playing = video.play().then(() => nextFrame(video));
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
  }, [track, frozen]);

  const lit = torch && !frozen;
  useEffect(() => {
    if (track && hasTorch(track)) {
      const advanced = [{torch: lit} as MediaTrackConstraintSet];
      // A torch that will not light is no reason to stop scanning.
      track.applyConstraints({advanced}).catch(() => {});
    }
  }, [track, lit]);

  return <video ref={videoRef} muted playsInline aria-hidden style={FILL} />;
}

const nextFrame = (video: HTMLVideoElement): Promise<unknown> =>
  new Promise(resolve =>
    'requestVideoFrameCallback' in video
      ? video.requestVideoFrameCallback(resolve)
      : setTimeout(resolve, PAUSE_BETWEEN_READS),
  );
