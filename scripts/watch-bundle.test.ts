import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {watchBundle} from './watch-bundle';

test('a save that does not compile leaves the last bundle, and the next good one replaces it', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'club-watch-'));
  const source = join(folder, 'main.ts');
  const built = () => readFileSync(join(folder, 'out/main.js'), 'utf8');
  writeFileSync(source, 'export const word = "first";');
  const bundle = await watchBundle({
    entryPoints: [source],
    outdir: join(folder, 'out'),
    logLevel: 'silent',
  });
  onTestFinished(async () => {
    await bundle.dispose();
    rmSync(folder, {recursive: true});
  });
  expect(built()).toContain('first');

  writeFileSync(source, 'export const word = (;');
  await expect
    .poll(() => bundle.rebuild().catch(String), {timeout: 30_000})
    .toMatch('Unexpected');
  expect(built()).toContain('first');

  writeFileSync(source, 'export const word = "second";');
  await expect.poll(built, {timeout: 30_000}).toContain('second');
});
