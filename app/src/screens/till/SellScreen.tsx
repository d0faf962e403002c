import type {Sale} from '@boxing-club/contract/subjects/orders';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, FactRow} from '../../components/Card';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {ResultCard} from '../../components/ResultCard';
import {Empty, Loaded} from '../../components/states';
import {announce} from '../../device/announce';
import {useCatalog} from '../../hooks/products';
import type {OpenedWith} from '../../navigation/screenParams';
import {balanceInWords, nameInWords, tenge} from '../../text/phrases';
import {AdmitButton, AfterPayment} from './AfterPayment';
import {SaleEntry} from './SaleEntry';
import type {KeptChoices} from './saleForm';

function SaleFacts({sale}: {sale: Sale}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <FactRow label={nameInWords(sale)} value={spacedPhone(sale.phone)} />
      <FactRow label={sale.pass.title} value={balanceInWords(sale.pass)} />
      <FactRow
        label={t('sell.taken')}
        value={tenge(sale.amountKzt)}
        tone="price"
      />
    </View>
  );
}

/** A sale to one member ends in its result. Otherwise the form comes back blank, under the last sale. */
export function SellScreen({route}: OpenedWith<'Sell'>): ReactNode {
  const {t} = useTranslation();
  const {branchId, contact} = route.params;
  const read = useCatalog(branchId);
  const products = read.data?.products.filter(({active}) => active) ?? [];
  const [last, setLast] = useState<{sale: Sale; kept: KeptChoices}>();
  const done = t('till.cash.done');

  if (contact && last) {
    return (
      <InnerPage
        title={t('sell.title')}
        actions={<AfterPayment branchId={branchId} buyer={last.sale} />}>
        <ResultCard mood="good" icon={TickCircle} title={done}>
          <SaleFacts sale={last.sale} />
        </ResultCard>
      </InnerPage>
    );
  }
  if (products.length === 0) {
    return (
      <InnerPage title={t('sell.title')}>
        <Loaded read={read}>
          {() => (
            <Empty
              icon={Ticket}
              title={t('buy.none')}
              hint={t('sell.noneHint')}
            />
          )}
        </Loaded>
      </InnerPage>
    );
  }
  return (
    <SaleEntry
      key={last?.sale.pass.id}
      {...{branchId, products, contact}}
      kept={last?.kept}
      onSold={(sale, kept) => {
        announce(done);
        setLast({sale, kept});
      }}>
      {last && (
        <Card>
          <IconNote tone="good" icon={TickCircle} text={done} />
          <SaleFacts sale={last.sale} />
          {!last.kept.paper && (
            <AdmitButton small branchId={branchId} buyer={last.sale} />
          )}
        </Card>
      )}
    </SaleEntry>
  );
}
