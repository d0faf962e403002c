import {WEEKDAYS, type Weekday} from '@boxing-club/contract/club-time';
import type {DayHours, WeekHours} from '@boxing-club/contract/hours';
import {useEffect, useRef, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {ToggleRow} from '../../components/ToggleRow';
import {WrappingColumn} from '../../components/WrappingColumn';
import {FormTime} from '../../components/form/fields';
import {weekdayName} from '../../text/dates';

const USUAL_DAY: DayHours = {open: '07:00', close: '22:00'};

const everyDay = (day: DayHours): WeekHours =>
  Object.fromEntries(WEEKDAYS.map(weekday => [weekday, day])) as WeekHours;

export const USUAL_WEEK: WeekHours = everyDay(USUAL_DAY);

function DayFields({weekday}: {weekday: Weekday}): ReactNode {
  const {t} = useTranslation();
  const form = useFormContext();
  const name = `hours.${weekday}`;
  const day: DayHours = useWatch({name});
  // What the day comes back with, after it was switched off.
  const lastOpen = useRef(USUAL_DAY);
  useEffect(() => {
    if (day !== 'closed') {
      lastOpen.current = {...day};
    }
  }, [day]);
  return (
    <Card>
      <ToggleRow
        label={weekdayName(weekday)}
        on={day !== 'closed'}
        onChange={open =>
          form.setValue(name, open ? lastOpen.current : 'closed', {
            shouldDirty: true,
          })
        }
      />
      {day === 'closed' ? (
        <IconNote text={t('hours.closed')} />
      ) : (
        <View className="flex-row flex-wrap gap-3">
          {(['open', 'close'] as const).map(end => (
            <WrappingColumn key={end}>
              <FormTime
                name={`${name}.${end}`}
                label={t(`hours.${end}`)}
                spokenLabel={`${weekdayName(weekday)}: ${t(`hours.${end}`)}`}
              />
            </WrappingColumn>
          ))}
        </View>
      )}
      {weekday === 1 && (
        <PillButton
          small
          look="outline"
          label={t('hours.copyMonday')}
          onPress={() =>
            form.setValue('hours', everyDay(day), {shouldDirty: true})
          }
        />
      )}
    </Card>
  );
}

/** The `hours` of the form around it. */
export function HoursFields(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <IconNote text={t('hours.hint')} />
      {WEEKDAYS.map(weekday => (
        <DayFields key={weekday} weekday={weekday} />
      ))}
    </>
  );
}
