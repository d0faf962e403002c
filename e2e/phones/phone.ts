// A release bundle running in Hermes, and what a person does with it.
import {buildSync} from 'esbuild';
import {readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {expect, onTestFinished, vi} from 'vitest';
import {inBundles} from '../../scripts/phone-bundles';
import {appText} from '../../scripts/phone-project-files';
import {startHermes} from './hermes';

const FRAME = 16;
const PATIENCE = {timeout: 30_000};

const [nativeSide] = buildSync({
  entryPoints: [
    fileURLToPath(new URL('native-side/index.js', import.meta.url)),
  ],
  bundle: true,
  write: false,
  target: 'es2020',
  tsconfigRaw: {},
}).outputFiles;

async function fetchFor({id, method, url, headers, body, timeout}) {
  try {
    const signal = timeout > 0 ? AbortSignal.timeout(timeout) : undefined;
    const reply = await fetch(url, {method, headers, body, signal});
    return {
      id,
      url,
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: await reply.text(),
    };
  } catch (error) {
    return {id, failure: error.name};
  }
}

/** Launches the app. A crash, a logged error or a request to another host fails the test. */
export async function launchApp(platform: string, serverUrl: string) {
  const hermes = startHermes();
  const native = (method, ...args) =>
    hermes.evaluate(`nativeSide.${method}(...${JSON.stringify(args)})`);
  const faults: string[] = [];
  const replies = [];
  let buzzes = 0;
  let running = true;
  let frames = Promise.resolve();

  async function runFrames() {
    while (running) {
      for (const reply of replies.splice(0)) {
        await native('answer', reply);
      }
      for (const {request, buzz, crash} of await native('turn')) {
        if (request?.url.startsWith(`${serverUrl}/`)) {
          void fetchFor(request).then(reply => replies.push(reply));
        } else if (buzz) {
          buzzes += 1;
        } else {
          faults.push(crash ?? `A request to ${request.url}`);
        }
      }
      await sleep(FRAME);
    }
  }

  onTestFinished(async () => {
    running = false;
    await frames.finally(hermes.stop);
    expect(faults).toEqual([]);
  });
  await hermes.evaluate(nativeSide.text);
  await native('powerOn', {platform, serverUrl});
  await hermes.evaluate(`${readFileSync(inBundles(`${platform}.js`))}\nnull`);
  await native('launch', JSON.parse(appText('app.json')).name);
  frames = runFrames();

  /** The topmost view that fits, once there is one. */
  async function find(what: string, fits) {
    const found = await vi.waitFor(async () => {
      const views = await native('views');
      const view = views.findLast(fits);
      if (!view && faults.length === 0) {
        const texts = views.filter(({type}) => type === 'RCTText');
        throw new Error(
          `No ${what} among: ${texts.map(({name}) => name).join(' | ')}`,
        );
      }
      return view;
    }, PATIENCE);
    expect(faults).toEqual([]);
    return found;
  }

  async function throughCamera(event: string, details: object) {
    const {tag} = await find('running camera', view => view.isActive);
    await native('send', tag, 'topStarted', {});
    await native('send', tag, event, details);
  }

  return {
    buzzes: () => buzzes,
    async sees(...texts: string[]) {
      for (const words of texts) {
        await find(`text "${words}"`, ({name}) => name === words);
      }
    },
    async tap(words: string) {
      const {tag} = await find(
        `control "${words}"`,
        view =>
          ['button', 'radio', 'tab'].includes(view.role) &&
          !view.disabled &&
          view.name.includes(words),
      );
      const touch = {
        identifier: 0,
        target: tag,
        pageX: 5,
        pageY: 5,
        timestamp: Date.now(),
      };
      const changedTouches = [touch];
      await native('send', tag, 'topTouchStart', {
        ...touch,
        changedTouches,
        touches: [touch],
      });
      await native('send', tag, 'topTouchEnd', {
        ...touch,
        changedTouches,
        touches: [],
      });
    },
    async type(label: string, text: string) {
      const {tag} = await find(
        `field "${label}"`,
        view => view.type.includes('TextInput') && view.name === label,
      );
      await native('send', tag, 'topChange', {text, eventCount: 1});
    },
    scan: (value: string) =>
      throughCamera('topCodeScanned', {
        codes: [{type: 'qr', value}],
        frame: {},
      }),
    failCamera: (code: string) =>
      throughCamera('topError', {code, message: code}),
  };
}
