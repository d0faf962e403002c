/* eslint-env browser */
import './global.css';
import './web/page.css';
import i18next from 'i18next';
import {AppRegistry} from 'react-native';
import {App} from './App';
import appInfo from './app.json';

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
  document.title = i18next.t('appName');
});

AppRegistry.registerComponent(appInfo.name, () => App);
AppRegistry.runApplication(appInfo.name, {
  rootTag: document.getElementById('root'),
});
