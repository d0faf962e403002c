import {MAX_PHOTO_BYTES} from '@boxing-club/contract/club-rules';
import type {FastifyRequest} from 'fastify';
import {Refusal, badField} from '../errors/refusal';

const LONGEST_SIDE = 1280;
/** Room for the multipart headers around a photo of the largest size. */
const ENVELOPE_BYTES = 16 * 1024;

/** Upright, small enough for a weak signal, and with no metadata, such as where it was taken. */
async function preparePhoto(file: Buffer): Promise<Buffer> {
  // Loaded on first use: most runs of the server never see an upload.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  try {
    // Some phones write JPEGs that decode with a warning.
    const picture = sharp(file, {failOn: 'error'});
    const {format} = await picture.metadata();
    if (!['jpeg', 'png', 'webp', 'heif'].includes(format)) {
      throw new Error(`${format} is not a photo's format`);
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
  } catch {
    throw badField('photo', 'not_a_picture');
  }
}

async function readUpload(
  request: FastifyRequest,
): Promise<Buffer | undefined> {
  const part = await request.file({
    limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024},
  });
  return part?.fieldname === 'photo' ? part.toBuffer() : undefined;
}

export async function uploadedPhoto(request: FastifyRequest): Promise<Buffer> {
  if (
    Number(request.headers['content-length']) >
    MAX_PHOTO_BYTES + ENVELOPE_BYTES
  ) {
    throw new Refusal('too_large');
  }
  // A body that is not multipart, or is cut short, holds no photo.
  const file = await readUpload(request).catch(
    (error: {statusCode?: number}) => {
      if (error.statusCode === 413) {
        throw error;
      }
    },
  );
  if (!file) {
    throw badField('photo', 'required');
  }
  return preparePhoto(file);
}
