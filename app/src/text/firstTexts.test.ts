import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {FIRST_TEXTS} from './firstTexts.web';

const SIGN_IN = join(__dirname, '../screens/sign-in');

/** The screens' own files, and the shared parts that they import. */
function filesBeforeSignIn() {
  const read = path => readFileSync(path, 'utf8');
  const screens = readdirSync(SIGN_IN)
    .filter(name => !name.includes('.test.'))
    .map(name => read(join(SIGN_IN, name)));
  const parts = screens.join().match(/components\/\w+/g);
  return [
    ...screens,
    ...[...parts, 'components/CrashBoundary', 'components/states'].map(part =>
      read(join(__dirname, `../${part}.tsx`)),
    ),
  ];
}

test.each(['ru', 'kk'])(
  'the web build starts with each section of %s that sign-in draws on',
  language => {
    const sections = filesBeforeSignIn()
      .join()
      .match(/(?<=\bt\(\s*['`])\w+/g);
    expect(sections).toContain('signIn');
    expect(Object.keys(FIRST_TEXTS[language])).toEqual(
      expect.arrayContaining([...new Set(sections)]),
    );
  },
);
