// The app loads its screens on first use, and React Native its components. On a
// cold cache that meant compiling a thousand files within a test's time limit,
// so they are loaded here, before any test starts.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import * as ReactNative from 'react-native';

const NOT_FOR_PHONES = /\.(test|web)\./;
const LAZY_COMPONENTS = [
  'AccessibilityInfo',
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'Image',
  'KeyboardAvoidingView',
  'Modal',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'StatusBar',
  'Switch',
  'Text',
  'TextInput',
  'View',
];

const source = join(__dirname, '../src');
for (const file of readdirSync(source, {recursive: true})) {
  if (/\.tsx?$/.test(file) && !NOT_FOR_PHONES.test(file)) {
    require(join(source, file));
  }
}
for (const name of LAZY_COMPONENTS) {
  void ReactNative[name];
}
