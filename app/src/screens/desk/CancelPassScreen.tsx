import {unlessBlank} from '@boxing-club/contract/blank-field';
import {amountField} from '@boxing-club/contract/fields';
import {CancellationInput} from '@boxing-club/contract/subjects/passes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {Loaded} from '../../components/states';
import {useCancelPass, useStatement} from '../../hooks/statements';
import type {OpenedWith} from '../../navigation/screenParams';
import {nameInWords} from '../../text/phrases';
import {PassFacts} from './PassFacts';

const Cancellation = CancellationInput.extend({
  refundKzt: unlessBlank(amountField),
});

export function CancelPassScreen({route}: OpenedWith<'CancelPass'>): ReactNode {
  const {t} = useTranslation();
  const {passId: id} = route.params;
  const read = useStatement(id);
  const cancelling = useCancelPass();
  const form = useClubForm(Cancellation, {refundKzt: '', note: ''});

  async function cancel(body: z.output<typeof Cancellation>): Promise<void> {
    try {
      await cancelling.mutateAsync({id, body});
    } catch (error) {
      // After a lost reply the statement tells whether this very cancellation was made.
      const {data} = await read.refetch();
      const made = data?.lines.some(
        ({kind, note, refundKzt}) =>
          kind === 'cancelled' &&
          note === body.note &&
          (refundKzt ?? 0) === (body.refundKzt ?? 0),
      );
      if (!made) {
        throw error;
      }
    }
  }

  return (
    <FormPage
      title={t('statement.cancel')}
      saveLabel={t('statement.cancel')}
      form={form}
      save={cancel}>
      <Loaded read={read}>
        {({pass}) => (
          <PassFacts pass={pass} heading={nameInWords(route.params)} />
        )}
      </Loaded>
      <FormText
        name="refundKzt"
        label={t('statement.refundAmount')}
        inputMode="numeric"
      />
      <FormText name="note" label={t('statement.note')} />
      <IconNote tone="caution" text={t('statement.cancelHint')} />
      <IconNote text={t('statement.noteHint')} />
    </FormPage>
  );
}
