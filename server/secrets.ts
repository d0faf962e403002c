import {createHmac, hash, randomBytes, timingSafeEqual} from 'node:crypto';
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

/** 128 random bits, safe in a URL and in a door code. */
export const newSecret = (): string => randomBytes(16).toString('base64url');

export const digest = (text: string): string =>
  hash('sha256', text, 'base64url');

/** Takes the same time wherever the texts differ. */
export const sameSecret = (one: string, other: string): boolean =>
  timingSafeEqual(
    hash('sha256', one, 'buffer'),
    hash('sha256', other, 'buffer'),
  );

/** A hash that only the holder of the server's key can make. */
export type KeyedHash = (
  purpose: 'phone' | 'code' | 'poster' | 'fingerprint',
  ...parts: Array<string | number>
) => string;

export const keyFileIn = (dataDir: string): string =>
  join(dataDir, 'server.key');

/** Linked into place whole, so that processes which start together agree on one key. */
function createKey(file: string): void {
  const draft = `${file}.${newSecret()}`;
  writeFileSync(draft, randomBytes(32).toString('hex'), {
    mode: 0o600,
    flush: true,
  });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) {
      throw error;
    }
  } finally {
    rmSync(draft);
  }
}

export function loadKey(dataDir: string): KeyedHash {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const file = keyFileIn(dataDir);
  if (!existsSync(file)) {
    createKey(file);
  }
  const key = readFileSync(file, 'utf8').trim();
  return (...parts) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
