// Other builds for a test club to be upgraded to, made from the one in dist/.
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {DIST} from '../../server/testing/command';

const SCRIPT_HASH = /(?<=\.)[0-9a-f]{20}(?=\.js$)/;
const PAGE_REVISION = /(?<=revision['"]?:\s*['"])\w+/g;

/** The server with no web app at all. */
export function serverAlone(folder) {
  cpSync(DIST, folder, {
    recursive: true,
    filter: path => path !== join(DIST, 'web'),
  });
  writeFileSync(join(folder, 'package.json'), '{"type": "module"}');
  symlinkSync(
    join(DIST, '../node_modules'),
    join(folder, 'node_modules'),
    'junction',
  );
  return folder;
}

/** The same app with every script under a new name, as after any upgrade. */
export function nextBuild(folder) {
  mkdirSync(join(serverAlone(folder), 'web'));
  const names = readdirSync(join(DIST, 'web')).filter(
    name => !/\.(br|gz)$/.test(name),
  );
  const hashes = new RegExp(
    names.flatMap(name => name.match(SCRIPT_HASH) ?? []).join('|'),
    'g',
  );
  const rehash = text =>
    text.replace(hashes, hash => [...hash].reverse().join(''));
  for (const name of names) {
    const bytes = readFileSync(join(DIST, 'web', name));
    let content = /\.(js|html)$/.test(name) ? rehash(String(bytes)) : bytes;
    if (name === 'service-worker.js') {
      content = content.replace(PAGE_REVISION, 'next-$&');
    }
    writeFileSync(join(folder, 'web', rehash(name)), content);
  }
  return folder;
}
