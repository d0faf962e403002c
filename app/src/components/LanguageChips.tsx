import {LANGUAGES, type Language} from '@boxing-club/contract/club-rules';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseLanguage, currentLanguage} from '../text/language';
import {Chips} from './Chips';

/** Each language names itself, whichever one is showing. */
const OWN_NAMES: Record<Language, string> = {ru: 'Русский', kk: 'Қазақша'};

export function LanguageChips({bare}: {bare?: boolean}): ReactNode {
  const {t} = useTranslation();
  return (
    <Chips
      label={t('common.language')}
      bare={bare}
      options={LANGUAGES.map(value => ({value, label: OWN_NAMES[value]}))}
      chosen={currentLanguage()}
      onPick={chooseLanguage}
    />
  );
}
