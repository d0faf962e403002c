import {hoursField} from '@boxing-club/contract/fields';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {useBranch, useEditBranch} from '../../hooks/branches';
import type {OpenedWith} from '../../navigation/screenParams';
import {comingClosedDates} from '../branches/closedDates';
import {ClosedDateFields, datesMarked, newDateField} from './ClosedDateFields';
import {GroupInTheWayNote} from './GroupInTheWayNote';
import {HoursFields} from './HoursFields';

const HoursInput = z
  .object({
    hours: hoursField,
    closedOn: z.record(z.string(), z.boolean()),
    newDate: newDateField,
  })
  // A date that was typed counts, whether or not Add was tapped.
  .transform(({hours, closedOn, newDate}) => ({
    hours,
    closedOn: newDate ? {...closedOn, [newDate]: true} : closedOn,
  }));

function HoursForm({branch}: {branch: Branch}): ReactNode {
  const {t} = useTranslation();
  const saving = useEditBranch();
  const form = useClubForm(HoursInput, {
    hours: branch.hours,
    closedOn: Object.fromEntries(
      comingClosedDates(branch).map(date => [date, true]),
    ),
    newDate: '',
  });
  return (
    <FormPage
      title={t('hours.title')}
      form={form}
      save={(_clean, {changesIn}) =>
        saving.mutateAsync({
          id: branch.id,
          body: {
            hours: changesIn('hours'),
            addClosedDates: datesMarked(changesIn('closedOn'), true),
            removeClosedDates: datesMarked(changesIn('closedOn'), false),
          },
        })
      }>
      <HoursFields />
      <Section title={t('hours.closedDates')}>
        <ClosedDateFields />
      </Section>
      <IconNote tone="caution" text={t('hours.bookingsNote')} />
      <GroupInTheWayNote error={saving.error} reason="group_outside_hours" />
    </FormPage>
  );
}

export function HoursEditorScreen({
  route,
}: OpenedWith<'HoursEditor'>): ReactNode {
  return (
    <FreshRecord
      read={useBranch(route.params.branchId)}
      pick={branch => branch}>
      {branch => <HoursForm branch={branch} />}
    </FreshRecord>
  );
}
