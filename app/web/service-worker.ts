// Keeps the app's own files on the device. It never sees to anything outside
// its scope, so no reply of the API is stored and no scan is queued.
import {PrecacheController, PrecacheRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

interface RoutingInstallEvent extends ExtendableEvent {
  addRoutes?(rules: object[]): Promise<void>;
}

const {scope} = self.registration;
const build = new PrecacheController();

// The page is stored with its content policy, which follows the server's
// settings. The app names those in this script's query.
build.addToCacheList(
  self.__WB_MANIFEST.map(file =>
    typeof file === 'object' && file.revision
      ? {...file, revision: file.revision + self.location.search}
      : file,
  ),
);

self.addEventListener('install', (event: RoutingInstallEvent) => {
  // Where the browser can, calls go straight out: waking a worker takes a
  // cheap phone a good part of a second, and a check-in must not wait for it.
  void event
    .addRoutes?.([
      {condition: {not: {urlPattern: `${scope}*`}}, source: 'network'},
    ])
    .catch(() => {});
  void build.install(event);
  void self.skipWaiting();
});

self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

/** Earlier builds' files stay for as long as any tab might be running one. */
async function dropEarlierBuilds(event: ExtendableEvent): Promise<void> {
  const tabs = await self.clients.matchAll({includeUncontrolled: true});
  if (tabs.length === 1 && !self.registration.installing) {
    await build.activate(event);
  }
}

// A tab sends a message when it finds that it runs this worker's build.
self.addEventListener('message', event =>
  event.waitUntil(dropEarlierBuilds(event)),
);

registerRoute(
  new NavigationRoute(build.createHandlerBoundToURL(`${scope}installed.html`)),
);
registerRoute(new PrecacheRoute(build));
registerRoute(
  ({url}) => url.href.startsWith(scope),
  async ({request}) => (await caches.match(request)) ?? fetch(request),
);
