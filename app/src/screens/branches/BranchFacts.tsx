// The parts of a gym's page that say when and where it is.
import {WEEKDAYS, weekdayOf} from '@boxing-club/contract/club-time';
import {workingDate} from '@boxing-club/contract/hours';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {Section} from '../../components/Section';
import {serverNow} from '../../store/serverClock';
import {dayInWords, hoursInWords, weekdayName} from '../../text/dates';
import {capitalised, unbrokenPhone} from '../../text/phrases';
import {comingClosedDates} from './closedDates';

export function BranchHours({branch}: {branch: Branch}): ReactNode {
  const {t} = useTranslation();
  const today = workingDate(branch, serverNow());
  const closedDates = comingClosedDates(branch);
  const usualDay = closedDates.includes(today) ? null : weekdayOf(today);
  return (
    <Section title={t('hours.title')}>
      <Card>
        {WEEKDAYS.map(weekday => (
          <FactRow
            key={weekday}
            label={weekdayName(weekday)}
            value={hoursInWords(branch.hours[weekday])}
            tone={weekday === usualDay ? 'price' : 'ink'}
          />
        ))}
        {closedDates.map(date => (
          <FactRow
            key={date}
            label={capitalised(dayInWords(date))}
            value={hoursInWords('closed')}
            tone="caution"
          />
        ))}
      </Card>
    </Section>
  );
}

export function BranchContacts({
  branch: {address, phone},
}: {
  branch: Branch;
}): ReactNode {
  const {t} = useTranslation();
  return address || phone ? (
    <Card>
      {address ? <FactRow label={t('branch.address')} value={address} /> : null}
      {phone ? (
        <FactRow label={t('branch.phone')} value={unbrokenPhone(phone)} />
      ) : null}
    </Card>
  ) : null;
}
