import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {
  DoorCheckIn,
  DoorRefusalRow,
} from '@boxing-club/contract/subjects/desk';
import {useNavigation} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Flag from 'iconsax-react-native/dist/esm/Flag';
import Login from 'iconsax-react-native/dist/esm/Login';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, LinkCard} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {ConfirmButton} from '../../components/ConfirmButton';
import {IconNote} from '../../components/IconNote';
import {PillButton} from '../../components/PillButton';
import {Section} from '../../components/Section';
import {Empty, Loaded} from '../../components/states';
import {WrappingColumn} from '../../components/WrappingColumn';
import {useDoorLog, useUndoCheckIn} from '../../hooks/desk';
import type {AtBranch} from '../../navigation/params/atBranch';
import {timeOf} from '../../text/dates';
import {factLine, nameInWords} from '../../text/phrases';
import {DeskPage} from './DeskPage';
import {FewAtFirst} from './FewAtFirst';
import {OpenRefusalCard} from './OpenRefusalCard';
import {refusalInWords} from './refusalInWords';

/** A busy evening has hundreds of rows, and the desk looks at the newest. */
const ROWS_AT_ONCE = 30;

function CheckInRow({checkIn}: {checkIn: DoorCheckIn}): ReactNode {
  const {t} = useTranslation();
  const undoing = useUndoCheckIn();
  const who = factLine(timeOf(checkIn.at), nameInWords(checkIn));
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <WrappingColumn>
          <ClubText kind="label">{who}</ClubText>
          <IconNote
            tone="good"
            icon={TickCircle}
            text={factLine(
              t(`history.source.${checkIn.source}`),
              checkIn.passTitle,
            )}
          />
          {checkIn.flagged && (
            <IconNote tone="caution" icon={Flag} text={t('desk.flagged')} />
          )}
        </WrappingColumn>
        <ConfirmButton
          small
          look="outline"
          label={t('desk.undo')}
          question={{
            title: t('desk.undoTitle'),
            warning: t('desk.undoWarning', {who}),
            confirmLabel: t('desk.undoCheckIn'),
            onConfirm: () => undoing.mutateAsync({id: checkIn.id}),
          }}
        />
      </View>
    </Card>
  );
}

function PastRefusalRow({
  refusal,
  branchId,
}: AtBranch & {refusal: DoorRefusalRow}): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkCard
      title={factLine(timeOf(refusal.at), nameInWords(refusal))}
      disabled={!refusal.phone}
      onPress={() =>
        navigation.navigate('DeskMember', {branchId, person: refusal})
      }>
      <IconNote icon={CloseCircle} text={refusalInWords(refusal)} />
    </LinkCard>
  );
}

function DoorLog({
  door: {visits, refusals, open},
  branchId,
}: AtBranch & {door: ReplyOf<'GET /branches/:id/door'>}): ReactNode {
  const {t} = useTranslation();
  const waiting = new Set(open.map(({userId}) => userId));
  const past = [
    ...visits,
    ...refusals.filter(({userId}) => !waiting.has(userId)),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  if (open.length + past.length === 0) {
    return (
      <Empty icon={Login} title={t('desk.empty')} hint={t('desk.emptyHint')} />
    );
  }
  return (
    <>
      {open.length > 0 && (
        <Section title={t('desk.open', {total: open.length})}>
          <FewAtFirst rows={open} atOnce={ROWS_AT_ONCE}>
            {refusal => (
              <OpenRefusalCard key={refusal.id} {...{refusal, branchId}} />
            )}
          </FewAtFirst>
        </Section>
      )}
      <Section
        title={t('desk.tally', {
          visits: visits.length,
          refusals: refusals.length,
        })}>
        <FewAtFirst rows={past} atOnce={ROWS_AT_ONCE}>
          {row =>
            'reason' in row ? (
              <PastRefusalRow key={row.id} refusal={row} branchId={branchId} />
            ) : (
              <CheckInRow key={row.id} checkIn={row} />
            )
          }
        </FewAtFirst>
      </Section>
    </>
  );
}

function Desk({branchId}: AtBranch): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PillButton
        icon={SearchNormal1}
        label={t('desk.findMember')}
        onPress={() => navigation.navigate('MemberSearch', {branchId})}
      />
      <Loaded read={useDoorLog(branchId)}>
        {door => <DoorLog door={door} branchId={branchId} />}
      </Loaded>
    </>
  );
}

export function DeskScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <DeskPage title={t('nav.desk')}>
      {branchId => <Desk branchId={branchId} />}
    </DeskPage>
  );
}
