import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import {isClubWideCode, likeliestCode} from './likeliestCode';

/** Gives the text of the code that the video shows now, if there is one. */
export type FrameReader = (
  video: HTMLVideoElement,
) => Promise<string | undefined>;

// Frames take turns at these lengths of their longer side. Small ones are quick
// on a cheap phone and smooth out blur; the large one reads a far poster.
const FRAME_SIZES = [640, 1280, 480, 360];
const LARGEST_SIZE = Math.max(...FRAME_SIZES);

/** The smallest QR code, a row of 21 modules to a number. */
const PRACTICE_CODE = [
  0x1fc07f, 0x104941, 0x17525d, 0x17595d, 0x17575d, 0x105941, 0x1fd57f, 0x1b00,
  0x17c97c, 0xd8131, 0xf646, 0x3382f, 0x9d610, 0x1fd1, 0x1fcd4a, 0x1053c4,
  0x175929, 0x175134, 0x17568c, 0x10442c, 0x1fde9a,
];

function drawPracticeCode(context: CanvasRenderingContext2D): void {
  const [module, margin, last] = [6, 4, PRACTICE_CODE.length - 1];
  context.canvas.width = context.canvas.height = (last + 2 * margin) * module;
  context.scale(module, module);
  context.fillStyle = 'white';
  context.fillRect(0, 0, last + 2 * margin, last + 2 * margin);
  context.fillStyle = 'black';
  PRACTICE_CODE.forEach((row, y) =>
    [...row.toString(2).padStart(last + 1, '0')].forEach(
      (dark, x) =>
        dark === '1' && context.fillRect(x + margin, y + margin, 1, 1),
    ),
  );
}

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
  const turns = new WeakMap<HTMLVideoElement, number>();

  async function readCanvas(): Promise<string[]> {
    const picture = context.getImageData(0, 0, canvas.width, canvas.height);
    return (await detector.detect(picture)).map(code => code.rawValue);
  }

  function readAt(size: number, video: HTMLVideoElement): Promise<string[]> {
    const {videoWidth, videoHeight} = video;
    const scale = size / Math.max(videoWidth, videoHeight);
    canvas.width = Math.round(videoWidth * scale);
    canvas.height = Math.round(videoHeight * scale);
    context.drawImage(video, 0, 0, canvas.width, canvas.height);
    return readCanvas();
  }

  // A browser compiles wasm on first use, which would double the first read.
  drawPracticeCode(context);
  await readCanvas();

  return async video => {
    if (!video.videoWidth) {
      return undefined;
    }
    const turn = turns.get(video) ?? 0;
    turns.set(video, turn + 1);
    const size = FRAME_SIZES[turn % FRAME_SIZES.length]!;
    const text = likeliestCode(await readAt(size, video));
    const fullSize = Math.min(
      LARGEST_SIZE,
      Math.max(video.videoWidth, video.videoHeight),
    );
    // A gym's poster further off would win, and may show only at full size.
    return text && isClubWideCode(text) && size < fullSize
      ? likeliestCode([text, ...(await readAt(fullSize, video))])
      : text;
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
