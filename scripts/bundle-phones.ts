// Makes the release bundle of each phone as its native build would, with Metro
// and then Hermes. It catches what only the web build accepts, and growth.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';

const MAX_BYTECODE_MB = 6;

const app = fileURLToPath(new URL('../app', import.meta.url));
const output = join(app, 'build', 'phones');
const {resolve} = createRequire(import.meta.url);
const packageFolder = (name: string): string =>
  dirname(resolve(`${name}/package.json`));

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesc = join(
  packageFolder('hermes-compiler'),
  'hermesc',
  HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

const run = (program: string, args: string[]): unknown =>
  execFileSync(program, args, {
    cwd: app,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function bytecodeSize(platform: string): number {
  const bundle = join(output, `${platform}.js`);
  const bytecode = join(output, `${platform}.hbc`);
  run(process.execPath, [
    join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(output, platform)}`,
  ]);
  // As in Gradle's build, the source map takes the debug tables out of the app.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  run(hermesc, [...flags, '-out', bytecode, bundle]);
  return statSync(bytecode).size;
}

mkdirSync(output, {recursive: true});
// One after the other: NativeWind's runs share their cache files.
for (const platform of ['android', 'ios']) {
  const megabytes = bytecodeSize(platform) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MB) {
    console.error(`That is over the limit of ${MAX_BYTECODE_MB} MB.`);
    process.exitCode = 1;
  }
}
