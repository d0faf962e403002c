import {execFileSync} from 'node:child_process';

/** Some tests run the built command, and the poster needs the fonts beside it. */
export function setup(): void {
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/build-server.ts'],
    {stdio: 'inherit'},
  );
}
