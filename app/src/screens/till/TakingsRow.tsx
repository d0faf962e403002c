import type {TakingsItem} from '@boxing-club/contract/subjects/orders';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, FactRow} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {dateInWords, timeOf} from '../../text/dates';
import {
  factLine,
  nameInWords,
  sessionsInWords,
  tenge,
} from '../../text/phrases';

export const handedBack = (amount: number): string =>
  (amount > 0 ? '−' : '') + tenge(amount);

export function TakingsRow({item}: {item: TakingsItem}): ReactNode {
  const {t} = useTranslation();
  const {kind, amountKzt, change, endsAt, byName} = item;
  const isPayment = kind === 'cash' || kind === 'mobile';
  const money = isPayment ? tenge(amountKzt) : handedBack(amountKzt);
  const correction = factLine(
    change
      ? (change > 0 ? '+' : '−') + sessionsInWords(Math.abs(change))
      : null,
    endsAt && t('pass.until', {date: dateInWords(endsAt)}),
  );
  const details = [
    factLine(nameInWords(item), item.title),
    byName !== null &&
      t('takings.by', {name: nameInWords({memberName: byName})}),
    item.note,
  ];
  return (
    <Card>
      <View className="gap-1">
        <FactRow
          label={factLine(timeOf(item.at), t(`takings.kind.${kind}`))}
          value={kind === 'correction' ? correction : money}
          tone={isPayment ? 'price' : 'caution'}
        />
        {details.filter(Boolean).map((line, index) => (
          <ClubText
            key={index}
            kind="small"
            tone={index === 0 ? 'ink' : 'muted'}>
            {line}
          </ClubText>
        ))}
      </View>
    </Card>
  );
}
