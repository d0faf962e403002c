// Bundles the server into dist/, beside the web build.
import {build} from 'esbuild';
import {join} from 'node:path';
import {copyFonts, ROOT, serverBundle} from './server-bundle';

const DIST = join(ROOT, 'dist');

await build(serverBundle(DIST));
copyFonts(DIST);
