import {readPhone} from '@boxing-club/contract/typed-input';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import {useEffect, type ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormText} from '../../components/form/fields';
import {IconNote} from '../../components/IconNote';
import {useOwnerOfNumber} from '../../hooks/till';
import type {TypedSale} from './saleForm';

/** The number, then its owner's name: shown if the club knows it, so that a slip is seen, and else asked for. */
export function BuyerFields({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<TypedSale>();
  const typed = readPhone(useWatch({control, name: 'phone'}));
  const name = useOwnerOfNumber(
    branchId,
    'value' in typed ? typed.value : undefined,
  )?.memberName;
  useEffect(() => setValue('named', Boolean(name)), [name, setValue]);
  return (
    <>
      <FormText
        name="phone"
        label={t('sell.phone')}
        inputMode="tel"
        autoComplete="off"
        autoFocus
      />
      {name ? (
        <IconNote tone="good" icon={UserTick} text={name} />
      ) : (
        <>
          <FormText
            name="firstName"
            label={t('sell.firstName')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormText
            name="lastName"
            label={t('sell.lastName')}
            autoCapitalize="words"
            autoComplete="off"
          />
        </>
      )}
    </>
  );
}
