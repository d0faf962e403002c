import {
  context,
  type BuildContext,
  type BuildOptions,
  type Plugin,
} from 'esbuild';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

// Left to write its own files, esbuild deletes them when a build fails, and
// `node --watch` never sees a deleted file come back.
const writeGoodBuilds: Plugin = {
  name: 'write-good-builds',
  setup: build =>
    build.onEnd(({outputFiles = []}) => {
      for (const {path, contents} of outputFiles) {
        mkdirSync(dirname(path), {recursive: true});
        writeFileSync(path, contents);
      }
    }),
};

/** Builds now, and again on each save. A save that does not compile changes no file. */
export async function watchBundle(
  options: BuildOptions,
): Promise<BuildContext> {
  const bundle = await context({
    ...options,
    write: false,
    plugins: [writeGoodBuilds],
  });
  await bundle.rebuild();
  await bundle.watch();
  return bundle;
}
