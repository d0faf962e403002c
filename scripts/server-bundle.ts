// How the server and the contract are bundled, for a release and for `npm run dev`.
import type {BuildOptions} from 'esbuild';
import {copyFileSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';

export const ROOT = join(import.meta.dirname, '..');
const FONTS = ['Onest-Regular.ttf', 'Onest-SemiBold.ttf', 'OFL.txt'];

export const serverBundle = (folder: string): BuildOptions => ({
  absWorkingDir: ROOT,
  entryPoints: ['server/cli.ts', 'server/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: folder,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(dependencies),
  banner: {js: '#!/usr/bin/env node'},
  logLevel: 'warning',
});

/** The server draws its posters with them. */
export function copyFonts(folder: string): void {
  mkdirSync(join(folder, 'fonts'), {recursive: true});
  for (const font of FONTS) {
    copyFileSync(
      join(ROOT, 'app/src/assets/fonts', font),
      join(folder, 'fonts', font),
    );
  }
}
