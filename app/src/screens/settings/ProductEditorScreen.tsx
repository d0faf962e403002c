import {
  PassKind,
  ProductInput,
  type Product,
} from '@boxing-club/contract/subjects/products';
import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormChips, FormText, FormToggle} from '../../components/form/fields';
import {FormPage} from '../../components/form/FormPage';
import {FreshRecord} from '../../components/form/FreshRecord';
import {useClubForm} from '../../components/form/useClubForm';
import {IconNote} from '../../components/IconNote';
import {ToggleRow} from '../../components/ToggleRow';
import {useAddProduct, useCatalog, useEditProduct} from '../../hooks/products';
import type {AtBranch} from '../../navigation/params/atBranch';
import type {OpenedWith} from '../../navigation/screenParams';

/** A number, or unlimited. A trial always has a number. */
function SessionsField(): ReactNode {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const [kind, sessions] = useWatch({name: ['kind', 'sessions']});
  const mayBeUnlimited = kind !== 'trial';
  const unlimited = mayBeUnlimited && sessions === null;
  return (
    <>
      {mayBeUnlimited && (
        <ToggleRow
          label={t('pass.unlimited')}
          on={unlimited}
          onChange={on =>
            setValue('sessions', on ? null : '', {
              shouldDirty: true,
              shouldValidate: on,
            })
          }
        />
      )}
      {!unlimited && (
        <FormText
          name="sessions"
          label={t('settings.sessions')}
          inputMode="numeric"
        />
      )}
    </>
  );
}

interface FormProps extends AtBranch {
  product?: Product;
}

function ProductForm({branchId, product}: FormProps): ReactNode {
  const {t} = useTranslation();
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
  return (
    <FormPage
      title={product?.title ?? t('settings.newProduct')}
      form={form}
      save={(clean, {attemptId, changes}) =>
        product
          ? editing.mutateAsync({id: product.id, body: changes})
          : adding.mutateAsync({body: {...clean, attemptId}})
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
      <SessionsField />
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

function KnownProduct({branchId, id}: AtBranch & {id: string}): ReactNode {
  return (
    <FreshRecord
      read={useCatalog(branchId)}
      pick={({products}) => products.find(each => each.id === id)}>
      {product => <ProductForm branchId={branchId} product={product} />}
    </FreshRecord>
  );
}

export function ProductEditorScreen({
  route,
}: OpenedWith<'ProductEditor'>): ReactNode {
  const {branchId, productId} = route.params;
  return productId ? (
    <KnownProduct branchId={branchId} id={productId} />
  ) : (
    <ProductForm branchId={branchId} />
  );
}
