import type {Product} from '@boxing-club/contract/subjects/products';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {factLine, tenge, termsInWords} from '../text/phrases';
import {LinkCard} from './Card';
import {ClubText} from './ClubText';

interface Props {
  product: Product;
  onPress: () => void;
}

export function ProductTile({product, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <LinkCard
      icon={Ticket}
      title={product.title}
      lines={[
        factLine(
          termsInWords(product),
          !product.active && t('common.switchedOff'),
        ),
      ]}
      onPress={onPress}>
      <ClubText kind="label" tone="price">
        {tenge(product.priceKzt)}
      </ClubText>
    </LinkCard>
  );
}
