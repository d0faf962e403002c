import {WEEKDAYS} from '@boxing-club/contract/club-time';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {weekdayShort} from '../../text/dates';
import {FormChips, FormText, FormTime} from './fields';

/** When a group or a slot meets. `days` names the field of its day or days. */
export function WeeklyTimeFields({
  days,
}: {
  days: 'weekday' | 'weekdays';
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <FormChips
        name={days}
        label={t(days === 'weekday' ? 'fact.day' : 'fact.days')}
        options={WEEKDAYS.map(value => ({value, label: weekdayShort(value)}))}
      />
      <FormTime name="startTime" label={t('fact.start')} />
      <FormText
        name="durationMin"
        label={t('settings.minutes')}
        inputMode="numeric"
      />
    </>
  );
}
