import {WEEKDAYS, shiftDate} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {TrainingKind} from '@boxing-club/contract/subjects/trainings';
import ArrowLeft2 from 'iconsax-react-native/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import {createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import {ClubText} from '../../components/ClubText';
import {RoundButton} from '../../components/RoundButton';
import {serverToday} from '../../store/serverClock';
import {dateInWords, dateOf, weekdayShort} from '../../text/dates';
import {factLine} from '../../text/phrases';

interface Props {
  /** The chosen day. Its month is the one shown. */
  day: string;
  onDay: (day: string) => void;
  month: ReplyOf<'GET /me/calendar'> | undefined;
}

// The library lays out the month. Its header and days are ours: they need the
// club's today, Kazakh names, and marks that a screen reader can say.
const Shown = createContext<Props>({
  day: '',
  onDay: () => {},
  month: undefined,
});

/** The kinds differ in shape as well as colour. */
const MARKS: Record<TrainingKind | 'attended', string> = {
  group: 'h-2 w-2 rounded-full border border-good bg-lime',
  individual: 'h-2 w-2 bg-violet',
  attended: 'h-4 w-4 rounded-full border-2 border-good',
};
const KINDS = ['group', 'individual'] as const;
const SEE_THROUGH = {calendarBackground: 'transparent', weekVerticalMargin: 0};

function MonthHeader(): ReactNode {
  const {t} = useTranslation();
  const {day, onDay} = useContext(Shown);
  const [year, month] = day.split('-').map(Number);
  const turn = (days: number): void =>
    onDay(`${shiftDate(`${day.slice(0, 8)}15`, days).slice(0, 8)}01`);
  return (
    <>
      <View className="flex-row items-center">
        <RoundButton
          look="bare"
          icon={ArrowLeft2}
          label={t('calendar.earlier')}
          onPress={() => turn(-30)}
        />
        <ClubText kind="heading" role="heading" centred className="flex-1">
          {`${t('date.months', {returnObjects: true})[Number(month) - 1]} ${year}`}
        </ClubText>
        <RoundButton
          look="bare"
          icon={ArrowRight2}
          label={t('calendar.later')}
          onPress={() => turn(30)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAYS.map(weekday => (
          <ClubText
            key={weekday}
            kind="tab"
            tone="muted"
            centred
            className="flex-1">
            {weekdayShort(weekday)}
          </ClubText>
        ))}
      </View>
    </>
  );
}

function DayCell({date}: {date?: DateData}): ReactNode {
  const {t} = useTranslation();
  const {day, onDay, month} = useContext(Shown);
  const own = date?.dateString ?? '';
  const kinds = KINDS.filter(kind =>
    month?.trainings.some(
      each => each.kind === kind && dateOf(each.startsAt) === own,
    ),
  );
  const attended = month?.attendedDates.includes(own);
  const restingFill = own === serverToday() ? 'bg-line' : 'bg-transparent';
  return (
    <Pressable
      role="button"
      aria-label={factLine(
        dateInWords(own),
        ...kinds.map(kind => t(`calendar.${kind}`)),
        attended && t('calendar.attended'),
      )}
      onPress={() => onDay(own)}
      className="h-12 w-full items-center gap-0.5 active:opacity-70">
      <View
        className={`h-[34px] w-[34px] items-center justify-center rounded-full border-2 ${attended ? 'border-good' : 'border-transparent'} ${own === day ? 'bg-ink' : restingFill}`}>
        <ClubText kind="tab" tone={own === day ? 'inverse' : 'ink'}>
          {date?.day}
        </ClubText>
      </View>
      <View className="flex-row gap-1">
        {kinds.map(kind => (
          <View key={kind} className={MARKS[kind]} />
        ))}
      </View>
    </Pressable>
  );
}

export function MonthView(props: Props): ReactNode {
  const {t} = useTranslation();
  const first = `${props.day.slice(0, 8)}01`;
  return (
    <View className="gap-2 rounded-card border border-edge bg-card pb-4 pt-1">
      <Shown value={props}>
        <Calendar
          key={first}
          initialDate={first}
          firstDay={1}
          hideExtraDays
          customHeader={MonthHeader}
          dayComponent={DayCell}
          theme={SEE_THROUGH}
        />
      </Shown>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1 px-4">
        {[...KINDS, 'attended' as const].map(mark => (
          <View key={mark} className="flex-row items-center gap-1.5">
            <View className={MARKS[mark]} />
            <ClubText kind="small" tone="muted">
              {t(`calendar.${mark}`)}
            </ClubText>
          </View>
        ))}
      </View>
    </View>
  );
}
