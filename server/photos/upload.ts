import {MAX_PHOTO_BYTES} from '@boxing-club/contract/club-rules';
import type {FastifyRequest} from 'fastify';
import {createWriteStream} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {Refusal, badField} from '../errors/refusal';
import {takingTurns} from '../turns';
import {preparePhoto} from './decoding';

/** Room for the multipart headers around a photo of the largest size. */
const ENVELOPE_BYTES = 16 * 1024;
const MOST_UPLOADS = 12;

const asUpload = takingTurns({atOnce: MOST_UPLOADS, waiting: 0});
const asDecoding = takingTurns({atOnce: 1, waiting: MOST_UPLOADS});

/** To a file, so that uploads which wait their turn hold no memory. */
async function receive(request: FastifyRequest, file: string): Promise<void> {
  const limits = {
    fileSize: MAX_PHOTO_BYTES,
    files: 1,
    fields: 10,
    fieldSize: 1024,
  };
  // A body that is not multipart, or is cut short, holds no photo.
  const noPhoto = badField('photo', 'required');
  const part = await request.file({limits}).catch(error => {
    throw error.statusCode === 413 ? error : noPhoto;
  });
  if (part?.fieldname !== 'photo') {
    throw noPhoto;
  }
  await pipeline(part.file, createWriteStream(file)).catch(error => {
    throw error.path || error.syscall === 'write' ? error : noPhoto;
  });
  if (part.file.truncated) {
    throw new Refusal('too_large');
  }
}

export async function uploadedPhoto(request: FastifyRequest): Promise<Buffer> {
  if (
    Number(request.headers['content-length']) >
    MAX_PHOTO_BYTES + ENVELOPE_BYTES
  ) {
    throw new Refusal('too_large');
  }
  return asUpload(async () => {
    const folder = await mkdtemp(join(tmpdir(), 'boxing-club-photo-'));
    const file = join(folder, 'upload');
    try {
      await receive(request, file);
      return await asDecoding(() => preparePhoto(file));
    } finally {
      await rm(folder, {recursive: true, force: true});
    }
  });
}
