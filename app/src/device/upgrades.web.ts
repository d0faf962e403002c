// The page's side of web/service-worker.ts. A new worker takes over at once and
// keeps the old files; the page reloads when that can cost its user nothing.
import {MINUTE, SECOND} from '@boxing-club/contract/club-time';
import {useArea} from '../store/area';
import {useSignIn} from '../store/signIn';

const FIRST_CHECK = SECOND / 2;
const CHECK_INTERVAL = 10 * MINUTE;
const LEFT_ALONE = 30 * SECOND;
const CHOICES_KEY = 'tab:choices';

let outdated = false;

/** The first script's name holds a hash of all the others. */
const buildOf = (page: Document): string | null | undefined =>
  page.querySelector('script[src^="/app/main."]')?.getAttribute('src');

/** Whether a reload would bring another build. Undefined when that cannot be told. */
async function findOutdated(): Promise<boolean | undefined> {
  const html = await fetch('/app/index.html')
    .then(reply => reply.text())
    .catch(() => '');
  const next = buildOf(new DOMParser().parseFromString(html, 'text/html'));
  return next ? next !== buildOf(document) : undefined;
}

const somethingIsOpen = (): boolean =>
  useSignIn.getState().queries.isMutating() > 0 ||
  document.querySelector('[aria-modal]') !== null ||
  [...document.querySelectorAll<HTMLInputElement>('input, textarea')].some(
    field => field.value !== '' && !field.matches('[type=checkbox]'),
  );

function reload(): void {
  // An admin of several branches must not come back at another one's desk.
  sessionStorage.setItem(CHOICES_KEY, JSON.stringify(useArea.getState()));
  location.reload();
}

export function resumeAfterUpgrade(): void {
  useArea.setState(JSON.parse(sessionStorage.getItem(CHOICES_KEY) ?? '{}'));
  sessionStorage.removeItem(CHOICES_KEY);
}

/** For a file that would not load. Unless the user `asked`, it spares what is open. */
export async function reloadIfOutdated({
  asked = false,
}: {asked?: boolean} = {}): Promise<void> {
  if ((await findOutdated()) && (asked || !somethingIsOpen())) {
    reload();
  }
}

/** Installs the worker and looks for new builds, until it is stopped. */
export function keepFilesOnDevice({withMaps}: {withMaps: boolean}): () => void {
  // Browsers have no workers on plain http.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers || __DEV__) {
    return () => {};
  }
  const compareBuilds = async (): Promise<void> => {
    const {controller} = workers;
    const found = controller ? await findOutdated() : undefined;
    outdated = found ?? outdated;
    if (found === false) {
      controller?.postMessage('up to date');
    }
  };
  const lookForNewBuild = (): void =>
    void workers
      .register(`/app/service-worker.js${withMaps ? '?maps' : ''}`)
      .then(registration => registration?.update())
      // With no signal, the next look will do.
      .catch(() => {});

  const watching = new AbortController();
  const {signal} = watching;
  workers.addEventListener('controllerchange', compareBuilds, {signal});
  window.addEventListener('online', lookForNewBuild, {signal});
  document.addEventListener(
    'visibilitychange',
    () => document.hidden || lookForNewBuild(),
    {signal},
  );
  const timer = setInterval(lookForNewBuild, CHECK_INTERVAL);
  // Not before the screen is drawn: this costs a cheap phone several frames.
  const soon = setTimeout(() => {
    lookForNewBuild();
    void compareBuilds();
  }, FIRST_CHECK);
  return () => {
    watching.abort();
    clearInterval(timer);
    clearTimeout(soon);
  };
}

/** Reloads an outdated page once it is hidden or untouched, until it is stopped. */
export function upgradeWhenLeftAlone(): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const upgrade = (): void => {
    if (outdated && !somethingIsOpen()) {
      reload();
    }
  };
  const waitAfresh = (): void => {
    clearInterval(timer);
    timer = setInterval(upgrade, LEFT_ALONE);
    if (document.hidden) {
      upgrade();
    }
  };
  const watching = new AbortController();
  for (const event of ['pointerdown', 'keydown', 'wheel', 'visibilitychange']) {
    document.addEventListener(event, waitAfresh, {
      capture: true,
      passive: true,
      signal: watching.signal,
    });
  }
  waitAfresh();
  return () => {
    watching.abort();
    clearInterval(timer);
  };
}
