// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import './global.css';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {answerBackgroundReminders} from './src/device/reminderAlarms';

answerBackgroundReminders();

AppRegistry.registerComponent(name, () => App);
