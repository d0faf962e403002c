import {clubMoment, shiftDate} from '@boxing-club/contract/club-time';
import {readTime, type Reading} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../components/Chips';
import {LabelledInput} from '../../components/LabelledInput';
import {serverNow, serverToday} from '../../store/serverClock';
import {capitalised} from '../../text/phrases';

export interface TypedArrival {
  date: string;
  time: string;
}

/** The moment as the server takes it. */
export function readArrival({date, time}: TypedArrival): Reading<string> {
  const reading = readTime(time);
  if ('problem' in reading) {
    return reading;
  }
  const moment = clubMoment(date, reading.value);
  return moment > serverNow()
    ? {problem: 'at_range'}
    : {value: new Date(moment).toISOString()};
}

interface Props {
  typed: TypedArrival;
  error: string | null;
  onChange: (typed: TypedArrival) => void;
  onSubmit: () => void;
}

/** When a member on the paper list came: today or yesterday. */
export function ArrivalTime({
  typed,
  error,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const {t} = useTranslation();
  const today = serverToday();
  return (
    <>
      <Chips
        label={t('manual.day')}
        options={[
          {value: today, label: capitalised(t('date.today'))},
          {value: shiftDate(today, -1), label: t('manual.yesterday')},
        ]}
        chosen={typed.date}
        onPick={date => onChange({...typed, date})}
      />
      <LabelledInput
        autoFocus
        label={t('manual.time')}
        inputMode="decimal"
        placeholder="19:00"
        value={typed.time}
        error={error}
        onChangeText={time => onChange({...typed, time})}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
