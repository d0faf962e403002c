import {dateInDigits, shiftDate} from '@boxing-club/contract/club-time';
import type {Takings} from '@boxing-club/contract/subjects/orders';
import {readDate} from '@boxing-club/contract/typed-input';
import Moneys from 'iconsax-react-native/dist/esm/Moneys';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FactRow} from '../../components/Card';
import {Chips} from '../../components/Chips';
import {InnerPage} from '../../components/InnerPage';
import {LabelledInput} from '../../components/LabelledInput';
import {Section} from '../../components/Section';
import {Empty, Loaded} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useBranches} from '../../hooks/branches';
import {useTakings} from '../../hooks/till';
import type {OpenedWith} from '../../navigation/screenParams';
import {serverToday} from '../../store/serverClock';
import {dateInWords} from '../../text/dates';
import {problemInWords} from '../../text/failures';
import {capitalised, factLine, tenge} from '../../text/phrases';
import {TakingsRow, handedBack} from './TakingsRow';

function Day({takings}: {takings: Takings}): ReactNode {
  const {t} = useTranslation();
  const {cashKzt, mobileKzt, refundedKzt, items} = takings;
  return (
    <>
      <Card>
        <FactRow
          label={t('takings.kind.cash')}
          value={tenge(cashKzt)}
          tone="price"
        />
        <FactRow
          label={t('takings.kind.mobile')}
          value={tenge(mobileKzt)}
          tone="price"
        />
        <FactRow label={t('takings.refunds')} value={handedBack(refundedKzt)} />
      </Card>
      {items.length === 0 ? (
        <Empty
          icon={Moneys}
          title={t('takings.empty')}
          hint={t('takings.emptyHint')}
        />
      ) : (
        items.map(item => <TakingsRow key={item.id} item={item} />)
      )}
    </>
  );
}

function DayAt({
  branchId,
  date,
  name,
}: {
  branchId: string;
  date: string;
  name?: string;
}): ReactNode {
  const read = useTakings(branchId, date);
  return (
    <Section title={factLine(name, dateInWords(date))}>
      <Loaded read={read}>{takings => <Day takings={takings} />}</Loaded>
    </Section>
  );
}

export function TakingsScreen({route}: OpenedWith<'Takings'>): ReactNode {
  const {t} = useTranslation();
  const {roles, staffBranchIds} = useMe();
  const branches = (useBranches().data ?? []).filter(
    ({id}) => roles.includes('club_admin') || staffBranchIds.includes(id),
  );
  const [branchId, setBranchId] = useState(route.params.branchId);
  // Blank is today, whichever day that is by now.
  const [typed, setTyped] = useState('');
  const today = serverToday();
  const yesterday = shiftDate(today, -1);
  const reading = readDate(typed.trim() || today);
  const date = 'value' in reading ? reading.value : undefined;
  return (
    <InnerPage title={t('takings.title')} refreshable>
      {branches.length > 1 && (
        <Chips
          bare
          inRow
          label={t('fact.branch')}
          options={branches.map(({id, name}) => ({value: id, label: name}))}
          chosen={branchId}
          onPick={setBranchId}
        />
      )}
      <Chips
        bare
        label={t('fact.day')}
        options={[
          {value: today, label: capitalised(t('date.today'))},
          {value: yesterday, label: t('takings.yesterday')},
        ]}
        chosen={date}
        onPick={picked =>
          setTyped(picked === today ? '' : dateInDigits(picked))
        }
      />
      <LabelledInput
        label={t('fact.date')}
        inputMode="decimal"
        maxLength={20}
        placeholder={dateInDigits(today)}
        value={typed}
        onChangeText={setTyped}
        error={'problem' in reading ? problemInWords(reading.problem) : null}
      />
      {date && (
        <DayAt
          {...{branchId, date}}
          name={branches.find(({id}) => id === branchId)?.name}
        />
      )}
    </InnerPage>
  );
}
