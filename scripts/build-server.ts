// Bundles the server and the contract into dist/, beside the web build.
import {build} from 'esbuild';
import {copyFileSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';

const ROOT = join(import.meta.dirname, '..');
const FONTS = ['Onest-Regular.ttf', 'Onest-SemiBold.ttf', 'OFL.txt'];

await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/cli.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(dependencies),
  banner: {js: '#!/usr/bin/env node'},
  logLevel: 'warning',
});

mkdirSync(join(ROOT, 'dist/fonts'), {recursive: true});
for (const font of FONTS) {
  copyFileSync(
    join(ROOT, 'app/src/assets/fonts', font),
    join(ROOT, 'dist/fonts', font),
  );
}
