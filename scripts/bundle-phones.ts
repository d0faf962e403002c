// Makes the release bundle of each phone as its native build would, with Metro
// and then Hermes. It catches what only the web build accepts, and growth.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {PLATFORMS, hermesCompiler, inBundles, inPackage} from './phone-bundles';
import {inApp} from './phone-project-files';

const MAX_BYTECODE_MB = 6;

const run = (program: string, args: string[]): unknown =>
  execFileSync(program, args, {
    cwd: inApp(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function bytecodeSize(platform: string): number {
  const bundle = inBundles(`${platform}.js`);
  const bytecode = inBundles(`${platform}.hbc`);
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${inBundles(platform)}`,
  ]);
  // As in Gradle's build, the source map takes the debug tables out of the app.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  run(hermesCompiler(), [...flags, '-out', bytecode, bundle]);
  return statSync(bytecode).size;
}

mkdirSync(inBundles(), {recursive: true});
// One after the other: NativeWind's runs share their cache files.
for (const platform of PLATFORMS) {
  const megabytes = bytecodeSize(platform) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MB) {
    console.error(`That is over the limit of ${MAX_BYTECODE_MB} MB.`);
    process.exitCode = 1;
  }
}
