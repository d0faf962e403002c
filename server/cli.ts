import {Command} from 'commander';
import {version} from '../package.json';
import {acceptKey} from './commands/accept-key';
import {backUp} from './commands/backup';
import {registerWithKaspi} from './commands/kaspi-register';
import {serve} from './commands/serve';
import {printSignInCode} from './commands/sign-in-code';
import {runDemo} from './demo/demo';
import {OperatorError} from './errors/operator-error';

/** The build puts the fonts, the web app and the threads' files beside this one. */
const ASSETS_DIR = import.meta.dirname;

const program = new Command('boxing-club')
  .version(`boxing-club ${version}`)
  .showHelpAfterError()
  .addHelpText(
    'afterAll',
    '\nSettings are environment variables; docs/deployment.md lists them.',
  );

program
  .command('serve')
  .description("run the club's server")
  .action(() => serve(ASSETS_DIR));
program
  .command('demo')
  .description('run a made-up club on this computer')
  .action(() => runDemo(ASSETS_DIR));
program
  .command('backup [folder]')
  .description('copy the database and key, also while serving')
  .action(backUp);
program
  .command('sign-in-code <phone...>')
  .description("lift a number's lock and print a code for it")
  .action(printSignInCode);
program
  .command('accept-key')
  .description('go on with another server.key, if the true one is lost')
  .action(acceptKey);
program
  .command('kaspi-register [id]')
  .description('get the Kaspi device token for a trade point')
  .action(registerWithKaspi);

program.parseAsync().catch((error: Error & {code?: string}) => {
  // An error with a code comes from the system or the database: a busy port, a refused connection.
  const isPlain = error instanceof OperatorError || error.code;
  console.error(isPlain ? error.message || error.code : error.stack);
  process.exitCode = 1;
});
