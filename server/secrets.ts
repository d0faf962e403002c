import {createHmac, hash, randomBytes, timingSafeEqual} from 'node:crypto';
import {
  chmodSync,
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
  purpose: 'phone' | 'address' | 'code' | 'poster' | 'fingerprint',
  ...parts: Array<string | number>
) => string;

export const keyedWith =
  (key: string): KeyedHash =>
  (...parts) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');

export const keyFileIn = (dataDir: string): string =>
  join(dataDir, 'server.key');

/** Null if there is no such file. */
export function readKey(dataDir: string): string | null {
  const file = keyFileIn(dataDir);
  return existsSync(file) ? readFileSync(file, 'utf8').trim() : null;
}

/** Linked into place whole, so that processes which start together agree on one key. */
export function createKey(dataDir: string): string {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const file = keyFileIn(dataDir);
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
  return readFileSync(file, 'utf8');
}

/** Leaves alone a file that is missing or another user's, such as a mounted secret. */
export function makePrivate(file: string): void {
  try {
    chmodSync(file, 0o600);
  } catch (error) {
    const {code = ''} = error as NodeJS.ErrnoException;
    if (!['ENOENT', 'EPERM', 'EROFS'].includes(code)) {
      throw error;
    }
  }
}
