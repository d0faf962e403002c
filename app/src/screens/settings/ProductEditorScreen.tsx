import {PassKind, ProductInput} from '@boxing-club/contract/subjects/products';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormChips, FormText, FormToggle} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {ToggleRow} from '../../components/ToggleRow';
import {useAddProduct, useEditProduct} from '../../hooks/products';
import type {OpenedWith} from '../../navigation/screenParams';

export function ProductEditorScreen({
  route,
}: OpenedWith<'ProductEditor'>): ReactNode {
  const {t} = useTranslation();
  const {branchId, product} = route.params;
  const adding = useAddProduct();
  const editing = useEditProduct();
  const form = useClubForm(
    ProductInput,
    product ?? {
      branchId,
      kind: 'membership',
      title: '',
      priceKzt: '',
      sessions: '',
      validDays: '',
    },
  );
  const unlimited =
    useWatch({control: form.control, name: 'sessions'}) === null;
  return (
    <FormPage
      title={product?.title ?? t('settings.newProduct')}
      form={form}
      save={body =>
        product
          ? editing.mutateAsync({id: product.id, body})
          : adding.mutateAsync({body})
      }>
      <FormChips
        name="kind"
        label={t('settings.kind')}
        options={PassKind.options.map(value => ({
          value,
          label: t(`pass.kind.${value}`),
        }))}
      />
      <FormText name="title" label={t('settings.name')} />
      <FormText
        name="priceKzt"
        label={t('settings.price')}
        inputMode="numeric"
      />
      <ToggleRow
        label={t('pass.unlimited')}
        on={unlimited}
        onChange={on =>
          form.setValue('sessions', on ? null : '', {shouldDirty: true})
        }
      />
      {!unlimited && (
        <FormText
          name="sessions"
          label={t('settings.sessions')}
          inputMode="numeric"
        />
      )}
      <FormText
        name="validDays"
        label={t('settings.validDays')}
        inputMode="numeric"
      />
      {product && (
        <>
          <FormToggle name="active" label={t('settings.onSale')} />
          <IconNote text={t('settings.productNote')} />
        </>
      )}
    </FormPage>
  );
}
