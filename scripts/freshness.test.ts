import {
  mkdirSync,
  mkdtempSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {beforeEach, expect, test} from 'vitest';
import {
  buildIsFresh,
  packagesAreFresh,
  recordBuild,
  sourceDigest,
} from './freshness.mjs';

function write(path, text = path) {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, text);
}

beforeEach(() => {
  const [before, folder] = [
    process.cwd(),
    mkdtempSync(join(tmpdir(), 'club-checkout-')),
  ];
  process.chdir(folder);
  [
    'app/App.tsx',
    'contract/hours.ts',
    'server/cli.ts',
    'dist/cli.js',
    'dist/web/index.html',
  ].forEach(path => write(path));
  recordBuild(sourceDigest());
  return () => {
    process.chdir(before);
    rmSync(folder, {recursive: true});
  };
});

test.each([
  ['a deleted source file', () => rmSync('app/App.tsx')],
  ['a new source file', () => write('server/door/ladder.ts')],
  [
    'a change that is dated in the past',
    () => {
      write('contract/hours.ts', 'changed');
      utimesSync('contract/hours.ts', 0, 0);
    },
  ],
  ['another lockfile', () => write('package-lock.json', '{}')],
  ['a half that was built on its own', () => write('dist/cli.js', 'other')],
  ['a deleted build', () => rmSync('dist', {recursive: true})],
])('%s calls for a build', (_name, change) => {
  expect(buildIsFresh()).toBe(true);
  change();
  expect(buildIsFresh()).toBe(false);
});

test('a test, or a file saved unchanged, calls for none', () => {
  write('server/cli.ts');
  write('server/cli.test.ts');
  expect(buildIsFresh()).toBe(true);
});

test("packages are fresh when each of the lockfile's is there in its version", () => {
  const lock = (path, packages) => write(path, JSON.stringify({packages}));
  lock('package-lock.json', {
    '': {version: '0.2.0'},
    'node_modules/zod': {version: '4.1.0'},
    'node_modules/fsevents': {version: '2.3.3', optional: true},
  });
  expect(packagesAreFresh()).toBe(false);
  lock('node_modules/.package-lock.json', {
    'node_modules/zod': {version: '4.0.0'},
  });
  expect(packagesAreFresh()).toBe(false);
  lock('node_modules/.package-lock.json', {
    'node_modules/zod': {version: '4.1.0'},
  });
  expect(packagesAreFresh()).toBe(true);
});
