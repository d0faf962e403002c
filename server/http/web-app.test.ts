import {mkdirSync, writeFileSync} from 'node:fs';
import {afterAll, expect, test} from 'vitest';
import {brotliCompressSync} from 'node:zlib';
import {newStorage} from '../testing/storage';
import {
  clubForThisTest,
  expectOutcome,
  openTestClub,
} from '../testing/test-club';

const SCRIPT = 'main.0123abcd4567.js';
const assets = await newStorage(true);
mkdirSync(`${assets.folder}/web`);
writeFileSync(`${assets.folder}/cli.js`, 'not for the web');
writeFileSync(`${assets.folder}/web/index.html`, 'the page');
writeFileSync(`${assets.folder}/web/${SCRIPT}`, 'plain');
writeFileSync(
  `${assets.folder}/web/${SCRIPT}.br`,
  brotliCompressSync('packed'),
);
writeFileSync(`${assets.folder}/web/0123abcd4567.wasm`, '');

const club = await openTestClub({assetsDir: assets.folder});
afterAll(() => club.close().then(assets.remove));

async function get(path: string, encoding = 'br') {
  const {status, headers, body} = await club.stranger.fetch(path, {
    headers: {'accept-encoding': encoding},
  });
  return {status, text: String(body), ...Object.fromEntries(headers)} as Record<
    string,
    unknown
  >;
}

test('the root leads to the app, and any screen gets its page afresh', async () => {
  expect(await get('/')).toMatchObject({status: 302, location: '/app/'});
  for (const path of ['/app/', '/app/index.html', '/app/branches/12345678']) {
    expect(await get(path)).toMatchObject({
      status: 200,
      text: 'the page',
      'cache-control': 'no-cache',
    });
  }
});

test('a hashed file is sent precompressed, and cached for good', async () => {
  expect(await get(`/app/${SCRIPT}`)).toMatchObject({
    text: 'packed',
    vary: expect.stringMatching(/accept-encoding/i),
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get(`/app/${SCRIPT}`, 'identity')).text).toBe('plain');
  expect((await get('/app/0123abcd4567.wasm'))['content-type']).toBe(
    'application/wasm',
  );
});

test('a missing file is not the page, and nothing outside the build is served', async () => {
  expect(await get('/app/gone.0123abcd4567.js')).toMatchObject({
    status: 404,
    'cache-control': 'no-store',
  });
  expect([400, 403, 404]).toContain((await get('/app/..%2Fcli.js')).status);
});

test('the page may run its own scripts and wasm, and reaches no other host', async () => {
  const page = await get('/app/');
  expect(page['content-security-policy']).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(page['content-security-policy']).not.toMatch(
    /https:|upgrade-insecure/,
  );
  expect(page).toMatchObject({
    'x-content-type-options': 'nosniff',
    'permissions-policy': 'camera=(self), geolocation=(self)',
  });
});

test('a Maps key opens the policy to Google, and the API works with no web build', async () => {
  const other = await clubForThisTest({
    assetsDir: `${assets.folder}/none`,
    settings: {GOOGLE_MAPS_WEB_KEY: 'maps-key'},
  });
  const {body, headers} = await other.stranger.attempt('GET /club');
  expect(body).toMatchObject({webMapsKey: 'maps-key'});
  expect(headers.get('content-security-policy')).toContain(
    'https://*.googleapis.com',
  );
  await expectOutcome(other.stranger.fetch('/app/'), 'not_found');
});
