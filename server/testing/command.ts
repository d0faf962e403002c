// The built `boxing-club` command as a child process.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

export const DIST = fileURLToPath(new URL('../../dist', import.meta.url));

type Env = Record<string, string | undefined>;

export interface Command {
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  exitCode: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcess extends Command {
  url: string;
}

/**
 * It gets `env` alone, so that a developer's own settings never reach a test.
 * `DIST` names another build's folder.
 */
export function runCommand(words: string[], env: Env): Command {
  const clock = env.CLOCK_SHIFT_FILE
    ? ['--import', new URL('shifted-clock.mjs', import.meta.url).href]
    : [];
  const child = spawn(
    process.execPath,
    [...clock, `${env.DIST ?? DIST}/cli.js`, ...words],
    {env},
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    pid: child.pid!,
    output: () => output,
    exitCode,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Resolves once the server answers. It takes a free port unless `env` has `PORT`. */
export async function startCommand(
  name: 'serve' | 'demo',
  env: Env,
): Promise<ServerProcess> {
  const PORT = env.PORT ?? String(await freePort());
  const command = runCommand([name], {...env, PORT});
  const url = `http://127.0.0.1:${PORT}`;
  let running = true;
  void command.exitCode.then(() => (running = false));
  for (
    const deadline = Date.now() + 60_000;
    running && Date.now() < deadline;
    await sleep(50)
  ) {
    if ((await fetch(`${url}/health`).catch(() => null))?.ok) {
      return {...command, url};
    }
  }
  await command.stop();
  throw new Error(`boxing-club ${name} did not start:\n${command.output()}`);
}
