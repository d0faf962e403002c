import i18next from 'i18next';
import {kk} from '../../translations/kk';
import {ru} from '../../translations/ru';

export function addAllTexts(): void {
  for (const [language, texts] of Object.entries({ru, kk})) {
    i18next.addResourceBundle(language, 'translation', texts);
  }
}
