import {dateField, failsWith} from '@boxing-club/contract/fields';
import {blankOr} from '@boxing-club/contract/subjects/branches';
import Add from 'iconsax-react-native/dist/esm/Add';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {FormText} from '../../components/form/fields';
import {IconNote} from '../../components/IconNote';
import {PillButton} from '../../components/PillButton';
import {RoundButton} from '../../components/RoundButton';
import {serverToday} from '../../store/serverClock';
import {dayInWords} from '../../text/dates';
import {capitalised} from '../../text/phrases';

/** A date that was taken off stays, as false, so that the form can send that change. */
export type ClosedOn = Record<string, boolean>;

export const datesMarked = (
  closedOn: Partial<ClosedOn>,
  closed: boolean,
): string[] =>
  Object.keys(closedOn)
    .filter(date => closedOn[date] === closed)
    .sort();

export const newDateField = blankOr(
  dateField.refine(date => date >= serverToday(), failsWith('date_past')),
);

/** The `closedOn` and `newDate` of the form around it. */
export function ClosedDateFields(): ReactNode {
  const {t} = useTranslation();
  const form = useFormContext();
  const closedOn: ClosedOn = useWatch({name: 'closedOn'});
  const mark = (date: string, closed: boolean): void =>
    form.setValue(
      'closedOn',
      {...closedOn, [date]: closed},
      {shouldDirty: true},
    );
  const add = async (): Promise<void> => {
    const date = newDateField.safeParse(form.getValues('newDate')).data;
    if (date) {
      mark(date, true);
      form.resetField('newDate');
    } else {
      await form.trigger('newDate');
      form.setFocus('newDate');
    }
  };
  return (
    <Card>
      <IconNote text={t('hours.closedDatesHint')} />
      {datesMarked(closedOn, true).map(date => (
        <View key={date} className="flex-row items-center gap-3">
          <ClubText kind="label" className="flex-1">
            {capitalised(dayInWords(date))}
          </ClubText>
          <RoundButton
            look="outline"
            icon={CloseCircle}
            label={t('hours.removeDate', {date: dayInWords(date)})}
            onPress={() => mark(date, false)}
          />
        </View>
      ))}
      <FormText
        name="newDate"
        label={t('fact.date')}
        inputMode="decimal"
        placeholder={`01.01.${Number(serverToday().slice(0, 4)) + 1}`}
        onSubmitEditing={add}
      />
      <PillButton
        small
        look="outline"
        icon={Add}
        label={t('hours.addDate')}
        onPress={add}
      />
    </Card>
  );
}
