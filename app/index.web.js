/* eslint-env browser */
import './global.css';
import './web/page.css';
import i18next from 'i18next';
import {flushSync} from 'react-dom';
import {AppRegistry} from 'react-native';
import {App, prepareApp} from './App';
import appInfo from './app.json';
import {StoredFirst} from './src/components/StoredFirst';

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
  document.title = i18next.t('appName');
});

AppRegistry.setWrapperComponentProvider(() => StoredFirst);
AppRegistry.registerComponent(appInfo.name, () => App);
void prepareApp().finally(() =>
  // At once, or the browser would first spend a frame on the blank page.
  flushSync(() =>
    AppRegistry.runApplication(appInfo.name, {
      rootTag: document.getElementById('root'),
      initialProps: {prepared: true},
    }),
  ),
);
