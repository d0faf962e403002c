import {t} from 'i18next';
import {openRoute} from '../device/routeTo';
import {flashNotice} from './toasts';

/** Hands a gym to the phone's maps app, or says that there is none. */
export const showRoute: typeof openRoute = place =>
  openRoute(place).catch(() => flashNotice(t('branch.noMapsApp')));
