// On phones the classes go through NativeWind's own compiler and runtime, which
// no browser test reaches. This runs both on the real theme.
import {act, render, screen} from '@testing-library/react-native';
import {execFileSync} from 'node:child_process';
import {colorScheme} from 'react-native-css-interop';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import {FactRow} from './Card';
import {ClubText} from './ClubText';
import {LabelledInput} from './LabelledInput';
import {PillButton} from './PillButton';
import {WrappingColumn} from './WrappingColumn';

const OPTIONS = {
  inlineRem: 16,
  ignorePropertyWarningRegex: ['^--tw-', '^-moz-'],
};

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  {
    cwd: `${__dirname}/../..`,
    env: {...process.env, NATIVEWIND_OS: 'android'},
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, OPTIONS);
});

test('every class that the app uses means something on a phone', () => {
  const {rules} = cssToReactNativeRuntime(css, OPTIONS);
  const unsupported = Object.entries(rules).filter(
    ([, rule]) => rule.warnings?.length,
  );
  expect(unsupported.map(([name]) => name)).toEqual([]);
});

test('colours follow the system between light and dark', () => {
  act(() => colorScheme.set('light'));
  render(<PillButton label="Готово" onPress={() => {}} />);
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: '#1b1d21',
    minHeight: 48,
    borderRadius: 24,
  });
  expect(screen.getByText('Готово')).toHaveStyle({color: '#ffffff'});
  act(() => colorScheme.set('dark'));
  expect(screen.getByRole('button')).toHaveStyle({backgroundColor: '#f4f4f5'});
  expect(screen.getByText('Готово')).toHaveStyle({color: '#16181b'});
});

test('texts get the bundled fonts and their sizes', () => {
  render(
    <WrappingColumn>
      <ClubText kind="title">title</ClubText>
      <ClubText kind="figure">figure</ClubText>
      <ClubText kind="small">small</ClubText>
      <LabelledInput label="Имя" />
      <FactRow label="Зал" value="Медеу" />
    </WrappingColumn>,
  );
  expect(screen.getByText('title')).toHaveStyle({
    fontFamily: 'Onest-SemiBold',
    fontSize: 24,
    lineHeight: 32,
  });
  expect(JSON.stringify(screen.toJSON())).toContain('"columnGap":16');
  expect(screen.getByText('figure')).toHaveStyle({
    fontSize: 56,
    lineHeight: 64,
  });
  expect(screen.getByText('small')).toHaveStyle({
    fontFamily: 'Onest-Regular',
    fontSize: 14,
    lineHeight: 20,
  });
  expect(screen.getByLabelText('Имя')).toHaveStyle({
    fontSize: 16,
    minHeight: 48,
    borderRadius: 16,
  });
});
