import {createReadStream} from 'node:fs';
import {text} from 'node:stream/consumers';
import type {Metadata} from 'sharp';
import {Refusal, badField} from '../errors/refusal';

const LONGEST_SIDE = 1280;
/** The formats that are taken. A picture may be held whole, and an AVIF at up to 50 bytes a pixel. */
const MOST_MEGAPIXELS: Partial<Record<Metadata['format'], number>> = {
  jpeg: 25,
  png: 25,
  webp: 25,
  gif: 25,
  heif: 6,
};
/** A camera's plain JPEG is shrunk as it is read. */
const MOST_PLAIN_JPEG_MEGAPIXELS = 110;
const MOST_ON_A_SIDE = 20_000;

function requireDecodable({
  format,
  compression,
  isProgressive,
  width,
  height,
}: Metadata): void {
  const most =
    format === 'jpeg' && !isProgressive
      ? MOST_PLAIN_JPEG_MEGAPIXELS
      : MOST_MEGAPIXELS[format];
  if (!most || compression === 'hevc') {
    throw new Error(`${format} is not taken`);
  }
  if (width * height > most * 1e6 || Math.max(width, height) > MOST_ON_A_SIDE) {
    throw badField('photo', 'photo_pixels');
  }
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
    requireDecodable(await picture.metadata());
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
