import {passEndDate} from '@boxing-club/contract/club-rules';
import {dateInDigits} from '@boxing-club/contract/club-time';
import type {Sale} from '@boxing-club/contract/subjects/orders';
import type {Product} from '@boxing-club/contract/subjects/products';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import {readWholeNumber, spacedPhone} from '@boxing-club/contract/typed-input';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {FormChips, FormText} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {ToggleRow} from '../../components/ToggleRow';
import {useSell} from '../../hooks/till';
import {serverToday} from '../../store/serverClock';
import {factLine, nameInWords, tenge} from '../../text/phrases';
import {BuyerFields} from './BuyerFields';
import {SaleFields, termsFor, type KeptChoices} from './saleForm';

/** Enter saves only from the last day on, so that closing a keypad earlier issues no pass. */
function PaperFields({product}: {product?: Product}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <FormText
        name="sessionsLeft"
        label={t('sell.sessionsLeft')}
        inputMode="numeric"
        placeholder={product && String(product.sessions ?? t('pass.unlimited'))}
      />
      <FormText
        name="endsAt"
        label={t('sell.endsAt')}
        inputMode="decimal"
        placeholder={
          product && dateInDigits(passEndDate(serverToday(), product.validDays))
        }
        submits
      />
      <FormText
        name="amountKzt"
        label={t('sell.amount')}
        inputMode="numeric"
        placeholder={product && String(product.priceKzt)}
        submits
      />
      <FormText name="note" label={t('sell.note')} submits />
    </>
  );
}

interface Props {
  branchId: string;
  products: Product[];
  contact?: UserContact;
  kept?: KeptChoices;
  onSold: (sale: Sale, kept: KeptChoices) => void;
  /** Above the fields. */
  children?: ReactNode;
}

/** One sale, or one paper pass. */
export function SaleEntry({
  branchId,
  products,
  contact,
  kept,
  onSold,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const selling = useSell();
  const form = useClubForm(SaleFields, {
    phone: contact?.phone ?? '',
    named: contact !== undefined,
    firstName: '',
    lastName: '',
    productId:
      kept?.productId ?? (products.length === 1 ? products[0]?.id : ''),
    ...termsFor(kept?.paper ?? false, kept?.note ?? ''),
  });
  const {productId, paper, amountKzt} = useWatch({control: form.control});
  const product = products.find(({id}) => id === productId);
  const amount = amountKzt?.trim()
    ? readWholeNumber(amountKzt)
    : product?.priceKzt;
  return (
    <FormPage
      title={t('sell.title')}
      form={form}
      saveLabel={
        amount ? t('sell.take', {amount: tenge(amount)}) : t('sell.issue')
      }
      save={({named: _named, paper: _paper, ...sale}, {attemptId}) =>
        selling.mutateAsync({id: branchId, body: {...sale, attemptId}})
      }
      onSaved={sale => onSold(sale, form.getValues())}>
      {children}
      {contact ? (
        <Card>
          <FactRow
            label={nameInWords(contact)}
            value={spacedPhone(contact.phone)}
          />
        </Card>
      ) : (
        <BuyerFields branchId={branchId} />
      )}
      <FormChips
        name="productId"
        label={t('fact.pass')}
        options={products.map(({id, title, priceKzt}) => ({
          value: id,
          label: factLine(title, tenge(priceKzt)),
        }))}
      />
      <ToggleRow
        label={t('sell.paper')}
        on={paper ?? false}
        onChange={on =>
          form.reset(
            {...form.getValues(), ...termsFor(on, t('sell.paperNote'))},
            {keepDefaultValues: true},
          )
        }
      />
      {paper && <PaperFields product={product} />}
    </FormPage>
  );
}
