import {createReadStream} from 'node:fs';
import {text} from 'node:stream/consumers';
import type {Metadata} from 'sharp';
import {Refusal, badField} from '../errors/refusal';

const LONGEST_SIDE = 1280;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
/** A camera's plain JPEG is shrunk as it is read. Any other picture may be held whole. */
const MOST_PIXELS = {plainJpeg: 110_000_000, other: 25_000_000};
const MOST_ON_A_SIDE = 20_000;

function hasTooManyPixels({
  format,
  isProgressive,
  width,
  height,
}: Metadata): boolean {
  const kind = format === 'jpeg' && !isProgressive ? 'plainJpeg' : 'other';
  return (
    width * height > MOST_PIXELS[kind] ||
    Math.max(width, height) > MOST_ON_A_SIDE
  );
}

/** An iPhone's own format. Its codec is under patents, so sharp comes without it. */
const isHeic = async (file: string): Promise<boolean> =>
  /ftyp[^]*he[iv][cxms]/.test(await text(createReadStream(file, {end: 39})));

/** Upright, small enough for a weak signal, and with no metadata, such as where it was taken. */
export async function preparePhoto(file: string): Promise<Buffer> {
  // Loaded on first use: most runs of the server never see an upload.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  // The other cores are the door's.
  sharp.concurrency(1);
  try {
    // Some phones write JPEGs that decode with a warning.
    const picture = sharp(file, {failOn: 'error', limitInputPixels: false});
    const facts = await picture.metadata();
    if (!FORMATS.includes(facts.format)) {
      throw badField('photo', 'not_a_picture');
    }
    if (hasTooManyPixels(facts)) {
      throw badField('photo', 'photo_pixels');
    }
    return await picture
      .rotate()
      .resize(LONGEST_SIDE, LONGEST_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg({quality: 82, progressive: true})
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : badField(
          'photo',
          (await isHeic(file)) ? 'photo_heic' : 'not_a_picture',
        );
  }
}
