// `npm run dev`: the demo, with the server restarting and the web app
// refreshing on each save. It builds into .dev/, and leaves dist/ alone.
import concurrently from 'concurrently';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {copyFonts, ROOT, serverBundle} from './server-bundle';
import {watchBundle} from './watch-bundle';

const FOLDER = join(ROOT, '.dev');
const serverPort = Number(process.env.PORT || 3000);
const webPort = serverPort + 1;

const bundle = await watchBundle({...serverBundle(FOLDER), sourcemap: true});
copyFonts(FOLDER);

// The address that the demo prints leads on to the app that refreshes.
mkdirSync(join(FOLDER, 'web'), {recursive: true});
writeFileSync(
  join(FOLDER, 'web/index.html'),
  `<meta http-equiv="refresh" content="0; url=http://127.0.0.1:${webPort}/app/">`,
);

const {result} = concurrently(
  [
    {
      name: 'server',
      command:
        'node --enable-source-maps --watch --watch-preserve-output .dev/cli.js demo',
      env: {PORT: serverPort},
    },
    {
      name: 'web',
      command: `webpack serve --config-node-env development --port ${webPort}`,
      cwd: join(ROOT, 'app'),
      env: {CLUB_SERVER: `http://127.0.0.1:${serverPort}`},
    },
  ],
  {cwd: ROOT, killOthersOn: ['failure', 'success']},
);
// Whichever failed has said why.
await result.catch(() => (process.exitCode = 1));
await bundle.dispose();
