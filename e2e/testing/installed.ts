// For the tests of the service worker, which all the others block.
import {expect, test as base} from './fixtures';

export {expect};

/** The first script's name tells one build from another. */
export const buildOn = ({page}) =>
  page.locator('script[src^="/app/main."]').getAttribute('src');

export const cachedPaths = ({page}) =>
  page.evaluate(`caches.keys()
    .then(names => Promise.all(names.map(async name => (await caches.open(name)).keys())))
    .then(lists => lists.flat().map(({url}) => new URL(url).pathname))`);

/** Leaves only what the service worker has stored. */
export async function emptyHttpCache({page}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

export const test = base.extend({
  /** Opens the app, and waits until it has installed itself. */
  install: ({open}, provide) =>
    provide(async (user, options) => {
      const app = await open(user, {serviceWorkers: 'allow', ...options});
      await expect
        .poll(() =>
          app.page.evaluate('navigator.serviceWorker.controller?.state'),
        )
        .toBe('activated');
      return app;
    }),

  /** Restarts the server at its address, on the build that `make` leaves in a folder. */
  serveBuild: ({club}, provide, testInfo) =>
    provide(async make => {
      const DIST = make(testInfo.outputPath('build'));
      await club.server.stop();
      await club.restart({DIST});
    }),
});
