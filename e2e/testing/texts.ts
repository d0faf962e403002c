import {createRequire} from 'node:module';

// The app's folder is CommonJS, whose named exports an import cannot see here.
const load = createRequire(import.meta.url);

export const textsIn = language =>
  load(`../../app/translations/${language}`)[language];
