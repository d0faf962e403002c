import type {
  DoorCheckIn,
  DoorRefusalRow,
} from '@boxing-club/contract/subjects/desk';
import {useNavigation} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Login from 'iconsax-react-native/dist/esm/Login';
import SearchNormal1 from 'iconsax-react-native/dist/esm/SearchNormal1';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Verify from 'iconsax-react-native/dist/esm/Verify';
import {useState, type ReactNode} from 'react';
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
import {timeOf} from '../../text/dates';
import {factLine, nameInWords} from '../../text/phrases';
import {DeskPage} from './DeskPage';

/** A busy evening has hundreds of rows, and the desk looks at the newest. */
const ROWS_AT_ONCE = 30;

function CheckInRow({visit}: {visit: DoorCheckIn}): ReactNode {
  const {t} = useTranslation();
  const undoing = useUndoCheckIn();
  const who = factLine(timeOf(visit.at), nameInWords(visit));
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <WrappingColumn>
          <ClubText kind="label">{who}</ClubText>
          <IconNote
            tone="good"
            icon={TickCircle}
            text={factLine(
              t(`history.source.${visit.source}`),
              visit.passTitle,
            )}
          />
        </WrappingColumn>
        <ConfirmButton
          small
          look="outline"
          label={t('desk.undo')}
          question={{
            title: t('desk.undoTitle'),
            warning: t('desk.undoWarning', {who}),
            confirmLabel: t('desk.undoCheckIn'),
            onConfirm: () => undoing.mutateAsync({id: visit.id}),
          }}
        />
      </View>
    </Card>
  );
}

function RefusalRow({
  refusal,
  branchId,
}: {
  refusal: DoorRefusalRow;
  branchId: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isIn = refusal.reason === 'already_checked_in';
  return (
    <LinkCard
      title={factLine(timeOf(refusal.at), nameInWords(refusal))}
      disabled={!refusal.phone}
      onPress={() =>
        navigation.navigate('DeskMember', {branchId, person: refusal})
      }>
      <IconNote
        tone={isIn ? 'muted' : 'bad'}
        icon={isIn ? Verify : CloseCircle}
        text={factLine(
          t(`reason.${refusal.reason}`),
          refusal.detail && t(`desk.noPass.${refusal.detail}`),
        )}
      />
    </LinkCard>
  );
}

function DoorLog({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const read = useDoorLog(branchId);
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <>
      <PillButton
        icon={SearchNormal1}
        label={t('desk.findMember')}
        onPress={() => navigation.navigate('MemberSearch', {branchId})}
      />
      <Loaded read={read}>
        {({visits, refusals}) => {
          const rows = [...visits, ...refusals].sort(
            (a, b) => Date.parse(b.at) - Date.parse(a.at),
          );
          return rows.length === 0 ? (
            <Empty
              icon={Login}
              title={t('desk.empty')}
              hint={t('desk.emptyHint')}
            />
          ) : (
            <Section
              title={t('desk.tally', {
                visits: visits.length,
                refusals: refusals.length,
              })}>
              {rows
                .slice(0, shown)
                .map(row =>
                  'reason' in row ? (
                    <RefusalRow
                      key={row.id}
                      refusal={row}
                      branchId={branchId}
                    />
                  ) : (
                    <CheckInRow key={row.id} visit={row} />
                  ),
                )}
              {rows.length > shown && (
                <PillButton
                  look="outline"
                  label={t('history.more')}
                  onPress={() => setShown(shown + ROWS_AT_ONCE)}
                />
              )}
            </Section>
          );
        }}
      </Loaded>
    </>
  );
}

export function DeskScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <DeskPage title={t('nav.desk')}>
      {branchId => <DoorLog branchId={branchId} />}
    </DeskPage>
  );
}
