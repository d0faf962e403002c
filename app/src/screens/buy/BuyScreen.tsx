import {passEndDate} from '@boxing-club/contract/club-rules';
import {daysBetween} from '@boxing-club/contract/club-time';
import {livePassesOn} from '@boxing-club/contract/pass-rules';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import type {Product} from '@boxing-club/contract/subjects/products';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {FailureNote} from '../../components/ErrorNote';
import {IconNote} from '../../components/IconNote';
import {InnerPage} from '../../components/InnerPage';
import {ProductTile} from '../../components/ProductTile';
import {ServerButton} from '../../components/ServerButton';
import {Sheet} from '../../components/Sheet';
import {Empty, Loaded} from '../../components/states';
import {useBranchNames} from '../../hooks/branches';
import {useClubInfo} from '../../hooks/club';
import {usePasses} from '../../hooks/passes';
import {useProductsOnSale} from '../../hooks/products';
import type {OpenedWith} from '../../navigation/screenParams';
import {serverToday} from '../../store/serverClock';
import {dateInWords} from '../../text/dates';
import {sessionsInWords, tenge} from '../../text/phrases';
import {useCheckout} from './useCheckout';

/** A new pass runs from today, beside any that the member holds at that branch. */
function overlappingDays(product: Product, passes: Pass[]): number {
  const today = serverToday();
  const held = livePassesOn(passes, today)
    .filter(({branchId}) => branchId === product.branchId)
    .map(({endsAt}) => daysBetween(today, endsAt) + 1);
  return Math.min(product.validDays, Math.max(0, ...held));
}

interface ChoiceProps {
  product: Product;
  groupId?: string;
}

function PaymentChoice({product, groupId}: ChoiceProps): ReactNode {
  const {t} = useTranslation();
  const nameOf = useBranchNames();
  const takesMobile = useClubInfo().data?.mobilePayment;
  const {order, pending, error} = useCheckout(groupId);
  const overlap = overlappingDays(product, usePasses().data?.passes ?? []);
  const methods = takesMobile
    ? (['mobile', 'cash'] as const)
    : (['cash'] as const);
  return (
    <>
      <FactRow label={t('fact.branch')} value={nameOf(product.branchId)} />
      <FactRow
        label={t('fact.sessions')}
        value={sessionsInWords(product.sessions)}
      />
      <FactRow
        label={t('fact.validUntil')}
        value={dateInWords(passEndDate(serverToday(), product.validDays))}
      />
      <FactRow
        label={t('fact.toPay')}
        value={tenge(product.priceKzt)}
        tone="price"
      />
      {overlap > 0 && (
        <IconNote
          tone="caution"
          text={t('buy.overlap', {days: t('unit.days', {count: overlap})})}
        />
      )}
      <IconNote text={t('buy.terms')} />
      <FailureNote error={error} />
      {methods.map((method, index) => (
        <ServerButton
          key={method}
          look={index === 0 ? 'main' : 'outline'}
          label={t(`buy.${method}`)}
          busy={pending === method}
          disabled={pending !== undefined && pending !== method}
          onPress={() => order({productId: product.id, method})}
        />
      ))}
    </>
  );
}

export function BuyScreen({route}: OpenedWith<'Buy'>): ReactNode {
  const {t} = useTranslation();
  const {branchId, groupId} = route.params;
  const read = useProductsOnSale(branchId);
  const products =
    read.data?.filter(({kind}) => !groupId || kind === 'membership') ?? [];
  const nameOf = useBranchNames();
  const [chosen, setChosen] = useState<Product | null>(null);
  // Follows the list, so that a price changed meanwhile shows before paying.
  const product = products.find(({id}) => id === chosen?.id) ?? chosen;
  return (
    <InnerPage title={t('buy.title')} refreshable>
      <ClubText tone="muted" centred>
        {nameOf(branchId)}
      </ClubText>
      <Loaded read={read}>
        {() =>
          products.length === 0 ? (
            <Empty
              icon={Ticket}
              title={t('buy.none')}
              hint={t('buy.noneHint')}
            />
          ) : (
            products.map(each => (
              <ProductTile
                key={each.id}
                product={each}
                onPress={() => setChosen(each)}
              />
            ))
          )
        }
      </Loaded>
      {product && (
        <Sheet title={product.title} onClose={() => setChosen(null)}>
          <PaymentChoice product={product} groupId={groupId} />
        </Sheet>
      )}
    </InnerPage>
  );
}
