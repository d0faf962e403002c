import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClubText} from '../../components/ClubText';
import {Section} from '../../components/Section';
import {TabPage} from '../../components/TabPage';
import {TrainingCard} from '../../components/TrainingCard';
import {Loaded} from '../../components/states';
import {useChosenDay} from '../../hooks/chosenDay';
import {useCalendarMonth} from '../../hooks/trainings';
import {dateOf, dayInWords} from '../../text/dates';
import {capitalised} from '../../text/phrases';
import {MonthView} from './MonthView';

export function CalendarScreen(): ReactNode {
  const {t} = useTranslation();
  const [day, setDay] = useChosenDay();
  const read = useCalendarMonth(day.slice(0, 7));
  return (
    <TabPage>
      <MonthView day={day} onDay={setDay} month={read.data} />
      <Section title={capitalised(dayInWords(day))}>
        <Loaded read={read}>
          {({trainings, attendedDates}) => {
            const ofDay = trainings.filter(
              ({startsAt}) => dateOf(startsAt) === day,
            );
            const attended = attendedDates.includes(day);
            return (
              <>
                {attended && (
                  <ClubText tone="good">{t('calendar.youCame')}</ClubText>
                )}
                {!attended && ofDay.length === 0 && (
                  <ClubText tone="muted">{t('calendar.nothing')}</ClubText>
                )}
                {ofDay.map(training => (
                  <TrainingCard key={training.id} training={training} />
                ))}
              </>
            );
          }}
        </Loaded>
      </Section>
    </TabPage>
  );
}
