import {findFocusedRoute, type LinkingOptions} from '@react-navigation/native';
import type {ScreenParams} from './screenParams';

/**
 * Makes the browser's Back button work. The address names the screen and none
 * of its data, and a reload starts from the first screen.
 */
export const browserHistory: LinkingOptions<ScreenParams> = {
  prefixes: [],
  getPathFromState: state => `/app/?screen=${findFocusedRoute(state)?.name}`,
  getStateFromPath: () => undefined,
};
