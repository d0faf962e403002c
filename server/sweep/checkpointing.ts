import type {checkpointUntil} from '../database/checkpoints';
import {sqliteFileIn} from '../database/sqlite';
import {inThread} from '../threads';
import type {Duty} from './sweep';

/** One round lasts until the server stops. */
export const keepCheckpointing: Duty = async (
  {assetsDir, settings},
  {signal},
) => {
  const stop = new Int32Array(
    new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
  );
  const raise = (): void => {
    Atomics.store(stop, 0, 1);
    Atomics.notify(stop, 0);
  };
  signal?.addEventListener('abort', raise);
  await inThread<typeof checkpointUntil>(
    assetsDir,
    'checkpoint',
    sqliteFileIn(settings.DATA_DIR),
    stop,
  ).finally(() => signal?.removeEventListener('abort', raise));
};
