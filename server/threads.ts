// Long work runs in a thread of its own, so that no scan waits for it, and its
// memory goes back when it ends. The build makes a file of each `*.worker.ts`.
import {constants, setPriority} from 'node:os';
import {join} from 'node:path';
import {Worker, parentPort, workerData} from 'node:worker_threads';

type Job = (...args: never[]) => unknown;

/** Runs the job of `<name>.worker.ts`. Arguments and result are copied, so a Buffer comes as a Uint8Array. */
export function inThread<Work extends Job>(
  assetsDir: string,
  name: string,
  ...args: Parameters<Work>
): Promise<Awaited<ReturnType<Work>>> {
  return new Promise((resolve, reject) => {
    new Worker(join(assetsDir, `${name}.worker.js`), {workerData: args})
      .once('message', resolve)
      .once('error', reject)
      .once('exit', () =>
        reject(new Error(`the ${name} thread gave no result`)),
      );
  });
}

export async function beThread(job: Job): Promise<void> {
  // Only Linux keeps a priority for each thread; elsewhere this would slow the whole server.
  if (process.platform === 'linux') {
    setPriority(constants.priority.PRIORITY_LOW);
  }
  parentPort?.postMessage(await job(...(workerData as never[])));
}
