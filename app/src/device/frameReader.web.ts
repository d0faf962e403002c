import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import {likeliestCode} from './likeliestCode';

/** Gives the text of the code that the video shows now, if there is one. */
export type FrameReader = (
  video: HTMLVideoElement,
) => Promise<string | undefined>;

// Frames take turns at these lengths of their longer side. Small ones are quick
// on a cheap phone and smooth out blur; the large one reads a far poster.
const FRAME_SIZES = [640, 1280, 480, 360];

async function createReader(): Promise<FrameReader> {
  const {BarcodeDetector, prepareZXingModule} =
    await import('barcode-detector/ponyfill');
  // Left alone, the library takes its wasm from a CDN. It also remembers a
  // failed load, until it is given other overrides, as it is here each time.
  await prepareZXingModule({
    overrides: {locateFile: () => wasmUrl},
    fireImmediately: true,
  });
  const detector = new BarcodeDetector({formats: ['qr_code']});
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  let turn = 0;

  return async video => {
    const {videoWidth, videoHeight} = video;
    if (!videoWidth) {
      return undefined;
    }
    const size = FRAME_SIZES[turn++ % FRAME_SIZES.length]!;
    const scale = size / Math.max(videoWidth, videoHeight);
    canvas.width = Math.round(videoWidth * scale);
    canvas.height = Math.round(videoHeight * scale);
    context.drawImage(video, 0, 0, canvas.width, canvas.height);
    const codes = await detector.detect(
      context.getImageData(0, 0, canvas.width, canvas.height),
    );
    return likeliestCode(codes.map(code => code.rawValue));
  };
}

let reader: Promise<FrameReader> | undefined;

/** Loads once. After a failure, the next call tries again. */
export function loadFrameReader(): Promise<FrameReader> {
  reader ??= createReader().catch(error => {
    reader = undefined;
    throw error;
  });
  return reader;
}
