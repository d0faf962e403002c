import {useNavigation} from '@react-navigation/native';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import Receipt21 from 'iconsax-react-native/dist/esm/Receipt21';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonRow} from '../../components/ButtonRow';
import {LabelledInput} from '../../components/LabelledInput';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {Section} from '../../components/Section';
import {Empty, Loaded} from '../../components/states';
import {useCashOrders, useRefundsDue} from '../../hooks/till';
import {CashOrderCard} from './CashOrderCard';
import {DeskPage} from './DeskPage';

const SHORTCUTS = [
  {screen: 'Sell', icon: Ticket, label: 'sell.action'},
  {screen: 'Takings', icon: Receipt21, label: 'takings.title'},
  {screen: 'MemberSearch', icon: SearchNormal1, label: 'desk.findMember'},
] as const;

function Till({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const deskCode = typed.trim() || undefined;
  const read = useCashOrders(branchId, deskCode);
  const refunds = useRefundsDue(branchId).data ?? [];
  return (
    <>
      <ButtonRow>
        {SHORTCUTS.map(({screen, icon, label}) => (
          <PillButton
            key={screen}
            small
            look="outline"
            className="grow"
            icon={icon}
            label={t(label)}
            onPress={() => navigation.navigate(screen, {branchId})}
          />
        ))}
      </ButtonRow>
      {refunds.length > 0 && (
        <Section title={t('till.refunds')}>
          <IconNote text={t('till.refundsHint')} />
          {refunds.map(order => (
            <CashOrderCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      <LabelledInput
        label={t('order.deskCode')}
        inputMode="numeric"
        maxLength={20}
        value={typed}
        onChangeText={setTyped}
      />
      <Loaded read={read}>
        {orders =>
          orders.length === 0 ? (
            <Empty
              icon={Moneys}
              title={t(deskCode ? 'till.noSuchCode' : 'till.empty')}
            />
          ) : (
            <Section title={t(deskCode ? 'order.title' : 'till.waiting')}>
              {orders.map(order => (
                <CashOrderCard key={order.id} order={order} />
              ))}
            </Section>
          )
        }
      </Loaded>
    </>
  );
}

export function TillScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <DeskPage title={t('nav.till')}>
      {branchId => <Till branchId={branchId} />}
    </DeskPage>
  );
}
