import {LANGUAGES, type Language} from '@boxing-club/contract/club-rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {ru} from '../../translations/ru';
import {FIRST_TEXTS} from './firstTexts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ru};
  }
}

const STORAGE_KEY = 'device:language';

void i18next.use(initReactI18next).init({
  lng: 'ru',
  fallbackLng: false,
  resources: {
    ru: {translation: FIRST_TEXTS.ru},
    kk: {translation: FIRST_TEXTS.kk},
  },
  initAsync: false,
  // React shows every string as text, so escaping would show as `&quot;`.
  interpolation: {escapeValue: false},
});

export const currentLanguage = (): Language => i18next.language as Language;

export async function chooseLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  await i18next.changeLanguage(LANGUAGES.find(each => each === stored) ?? 'ru');
}
