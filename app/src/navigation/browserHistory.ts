import type {LinkingOptions} from '@react-navigation/native';
import type {ScreenParams} from './screenParams';

/** Phones have no address bar, and the app takes no links. */
export const browserHistory: LinkingOptions<ScreenParams> | undefined =
  undefined;
