// Whether the packages and the build match the source, told by content: a
// file's time says nothing of a deletion, or of a switch of branch. It runs
// before any package exists, so it is plain JavaScript on Node's own modules.
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

const SOURCE_FOLDERS = ['app', 'contract', 'server'];
const SOURCE_FILES = [
  'package.json',
  'package-lock.json',
  'scripts/build-server.ts',
  'scripts/server-bundle.ts',
];
const NOT_SOURCE = /^(node_modules|android|ios|build|testing|\..*)$|\.test\./;
const BUILT_FILES = ['dist/cli.js', 'dist/web/index.html'];
const RECORD = 'dist/.built-from';

const contentOf = path => (existsSync(path) ? readFileSync(path) : '');

const filesIn = folder =>
  readdirSync(folder, {withFileTypes: true})
    .filter(({name}) => !NOT_SOURCE.test(name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path) : [path];
    });

const digestOf = paths =>
  paths
    .reduce(
      (hash, path) => hash.update(`\0${path}\0`).update(contentOf(path)),
      createHash('sha256'),
    )
    .digest('hex');

export const sourceDigest = () =>
  digestOf([...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesIn).sort()]);

// The built files count too, since either half can be built on its own.
const recordOf = source => `${source} ${digestOf(BUILT_FILES)}`;

export const recordBuild = source => writeFileSync(RECORD, recordOf(source));

export const buildIsFresh = () =>
  String(contentOf(RECORD)) === recordOf(sourceDigest());

const packagesIn = lockfile =>
  JSON.parse(String(contentOf(lockfile)) || '{}').packages ?? {};

export function packagesAreFresh() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, {version, optional}]) =>
      installed[path] ? installed[path].version === version : optional,
    );
}
