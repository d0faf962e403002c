import {useColorScheme} from 'react-native';
import palette from '../constants/palette.json';

export type Palette = typeof palette.light & typeof palette.fixed;
export type ColorName = keyof Palette;

const LIGHT: Palette = {...palette.light, ...palette.fixed};
const DARK: Palette = {...palette.dark, ...palette.fixed};

/** The Tailwind theme's colours, for what takes no class: icons and drawings. */
export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? DARK : LIGHT;
