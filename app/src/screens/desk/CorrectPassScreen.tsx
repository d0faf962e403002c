import {dateInDigits} from '@boxing-club/contract/club-time';
import {dateField, failsWith} from '@boxing-club/contract/fields';
import {
  CorrectionInput,
  type Pass,
} from '@boxing-club/contract/subjects/passes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {useCorrectPass, useStatement} from '../../hooks/statements';
import type {OpenedWith} from '../../navigation/screenParams';
import {nameInWords} from '../../text/phrases';
import {PassFacts} from './PassFacts';

interface Props {
  /** As it was when the form opened. */
  opened: Pass;
  current: Pass;
  holder: string;
}

const unlessSame = <Value,>(typed: Value, shown: unknown): Value | undefined =>
  typed === shown ? undefined : typed;

/** Only what was changed is sent, so that a new date undoes no check-in made meanwhile. */
const correctionOf = (pass: Pass) =>
  CorrectionInput.extend({endsAt: dateField})
    .transform(({sessionsLeft, endsAt, note}) => ({
      sessionsLeft: unlessSame(sessionsLeft, pass.sessionsLeft),
      endsAt: unlessSame(endsAt, pass.endsAt),
      note,
    }))
    .refine(
      ({sessionsLeft, endsAt}) => (sessionsLeft ?? endsAt) !== undefined,
      {
        ...failsWith('unchanged'),
        path: [pass.sessionsLeft === null ? 'endsAt' : 'sessionsLeft'],
      },
    );

function CorrectionForm({opened, current, holder}: Props): ReactNode {
  const {t} = useTranslation();
  const correcting = useCorrectPass();
  const form = useClubForm(correctionOf(opened), {
    sessionsLeft: opened.sessionsLeft ?? undefined,
    endsAt: dateInDigits(opened.endsAt),
    note: '',
  });
  // A first try is refused if the balance has moved. By the second the admin has seen it.
  const seen = correcting.isIdle ? opened : current;
  return (
    <FormPage
      title={t('statement.correct')}
      form={form}
      save={clean =>
        correcting.mutateAsync({
          id: opened.id,
          body: {...clean, sessionsBefore: seen.sessionsLeft ?? undefined},
        })
      }>
      <PassFacts pass={current} heading={holder} />
      {opened.sessionsLeft !== null && (
        <FormText
          name="sessionsLeft"
          label={t('statement.sessionsLeft')}
          inputMode="numeric"
        />
      )}
      <FormText
        name="endsAt"
        label={t('fact.validUntil')}
        inputMode="decimal"
      />
      <FormText name="note" label={t('statement.note')} submits />
      <IconNote text={t('statement.noteHint')} />
    </FormPage>
  );
}

export function CorrectPassScreen({
  route,
}: OpenedWith<'CorrectPass'>): ReactNode {
  const read = useStatement(route.params.passId);
  return (
    <FreshRecord read={read} pick={({pass}) => pass}>
      {pass => (
        <CorrectionForm
          opened={pass}
          current={read.data?.pass ?? pass}
          holder={nameInWords(route.params)}
        />
      )}
    </FreshRecord>
  );
}
