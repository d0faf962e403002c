// Builds the server and the web app, and records from what.
import {execSync} from 'node:child_process';
import {recordBuild, sourceDigest} from './freshness.mjs';

// Taken first, so that a file saved during the build leaves it out of date.
const source = sourceDigest();
execSync('npm run build:server && npm run build:web', {stdio: 'inherit'});
recordBuild(source);
