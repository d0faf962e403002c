import type {PassLine} from '@boxing-club/contract/subjects/passes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {InnerPage} from '../../components/InnerPage';
import {Loaded} from '../../components/states';
import {WrappingColumn} from '../../components/WrappingColumn';
import {useStatement} from '../../hooks/statements';
import type {OpenedWith} from '../../navigation/screenParams';
import {dateAndTime, dateInWords} from '../../text/dates';
import {factLine, nameInWords, tenge} from '../../text/phrases';
import {FewAtFirst} from './FewAtFirst';
import {PassFacts} from './PassFacts';

const LINES_AT_ONCE = 40;

type Entry = PassLine & {position: number; left: number};

function newestFirst(lines: PassLine[]): Entry[] {
  let left = 0;
  return lines
    .map((line, position) => ({...line, position, left: (left += line.change)}))
    .reverse();
}

const signed = (change: number): string =>
  change < 0 ? `\u2212${-change}` : `+${change}`;

function EntryCard({entry}: {entry: Entry}): ReactNode {
  const {t} = useTranslation();
  const {kind, change, left, aboutMoment, endsAt, refundKzt, byName} = entry;
  const when = dateAndTime(entry.at);
  const about = aboutMoment && dateAndTime(aboutMoment);
  const facts = [
    // Nobody knows when what an opening line sums up happened.
    kind !== 'opening' &&
      factLine(when, byName !== null && nameInWords({memberName: byName})),
    about && about !== when && t('statement.about', {when: about}),
    endsAt && t('pass.validUntil', {date: dateInWords(endsAt)}),
    !!refundKzt && t('statement.refund', {amount: tenge(refundKzt)}),
  ].filter(Boolean);
  return (
    <Card>
      <View accessible className="flex-row flex-wrap justify-end gap-3">
        <WrappingColumn>
          <ClubText kind="label">{t(`statement.kind.${kind}`)}</ClubText>
          {facts.map((fact, index) => (
            <ClubText key={index} kind="small" tone="muted">
              {fact}
            </ClubText>
          ))}
          {entry.note && <ClubText kind="small">{entry.note}</ClubText>}
        </WrappingColumn>
        {change !== 0 && (
          <View className="items-end">
            <ClubText kind="heading" tone={change > 0 ? 'good' : 'ink'}>
              {signed(change)}
            </ClubText>
            <ClubText kind="small" tone="muted">
              {t('statement.balance', {left})}
            </ClubText>
          </View>
        )}
      </View>
    </Card>
  );
}

/** Every change to one pass, for its holder and for the desk alike. */
export function StatementScreen({route}: OpenedWith<'Statement'>): ReactNode {
  const {t} = useTranslation();
  return (
    <InnerPage title={t('statement.title')} refreshable>
      <Loaded read={useStatement(route.params.passId)}>
        {({pass, lines}) => (
          <>
            <PassFacts pass={pass} heading={pass.branchName} />
            <FewAtFirst rows={newestFirst(lines)} atOnce={LINES_AT_ONCE}>
              {entry => <EntryCard key={entry.position} entry={entry} />}
            </FewAtFirst>
          </>
        )}
      </Loaded>
    </InnerPage>
  );
}
