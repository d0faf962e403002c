import {version} from '../package.json';
import {backUp} from './commands/backup';
import {registerWithKaspi} from './commands/kaspi-register';
import {serve} from './commands/serve';
import {runDemo} from './demo/demo';
import {OperatorError} from './errors/operator-error';

const USAGE = `boxing-club ${version}

  boxing-club serve                 run the club's server
  boxing-club demo                  run a made-up club on this computer
  boxing-club backup [folder]       copy the database and key, also while serving
  boxing-club kaspi-register [id]   get the Kaspi device token for a trade point

Settings are environment variables; docs/deployment.md lists them.`;

/** The build puts the fonts and the web app beside this file. */
const ASSETS_DIR = import.meta.dirname;

async function run([command, argument, ...extra]: string[]): Promise<void> {
  if (
    ['help', '--help', '-h', '--version'].some(
      word => word === command || word === argument,
    )
  ) {
    return console.log(USAGE);
  }
  if (command === 'serve' && !argument) {
    return serve(ASSETS_DIR);
  }
  if (command === 'demo' && !argument) {
    return runDemo(ASSETS_DIR);
  }
  if (command === 'backup' && extra.length === 0) {
    return backUp(argument);
  }
  if (command === 'kaspi-register' && extra.length === 0) {
    return registerWithKaspi(argument);
  }
  throw new OperatorError(USAGE);
}

run(process.argv.slice(2)).catch((error: Error & {code?: string}) => {
  // An error with a code comes from the system or the database: a busy port, a refused connection.
  const isPlain = error instanceof OperatorError || error.code;
  console.error(isPlain ? error.message || error.code : error.stack);
  process.exitCode = 1;
});
