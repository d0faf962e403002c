import type {Branch} from '@boxing-club/contract/subjects/branches';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import {useEffect, useReducer, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components/Sheet';
import {Empty, Loaded, Waiting} from '../../components/states';
import type {Coordinates} from '../../device/location';
import {useMe} from '../../hooks/account';
import {useBranches} from '../../hooks/branches';
import {nearestFirst} from '../../hooks/nearness';
import {livePasses, usePasses} from '../../hooks/passes';
import {useOffline} from '../../store/connection';
import {serverNow} from '../../store/serverClock';
import {BranchChoiceRow} from './BranchChoiceRow';

/** The sheet's slide, and then the longest gap in a double tap. */
const SETTLING_TIME = 500;

interface ChoiceProps {
  position: Coordinates | null;
  onChoose: (branchId: string) => void;
}

function BranchRows({
  branches,
  position,
  atRest,
  onChoose,
}: ChoiceProps & {branches: Branch[]; atRest: boolean}): ReactNode {
  const {t} = useTranslation();
  const {homeBranchId} = useMe();
  const offline = useOffline();
  const {passes = [], bookings = []} = usePasses().data ?? {};
  // Fixed when first shown: a late position or reply must not move a row, or
  // change its height, under a thumb.
  const [rows] = useState(() =>
    nearestFirst(branches, position).map(branch => ({
      branch,
      now: serverNow(),
      pass: livePasses(passes).find(pass => pass.branchId === branch.id),
      booking: bookings.find(booking => booking.branchId === branch.id),
      isHome: branch.id === homeBranchId,
    })),
  );

  if (rows.length === 0) {
    return <Empty icon={Home2} title={t('branch.none')} />;
  }
  return rows.map(row => (
    <BranchChoiceRow
      key={row.branch.id}
      {...row}
      dimmed={offline}
      disabled={offline || !atRest}
      onPress={() => onChoose(row.branch.id)}
    />
  ));
}

/** False from each move, and from the rows' arrival, until things have settled. */
function useRest(rowsShown: boolean): {atRest: boolean; onMove: () => void} {
  const [moves, onMove] = useReducer((count: number) => count + 1, 0);
  const state = `${moves} ${rowsShown}`;
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(state), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [state]);
  return {atRest: settled === state, onMove};
}

/** The club-wide code's question. It never chooses for the member. */
export function BranchChoiceSheet({
  locating,
  onClose,
  ...choice
}: ChoiceProps & {locating: boolean; onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  const offline = useOffline();
  const read = useBranches();
  // The second half of a double tap must neither choose nor close.
  const {atRest, onMove} = useRest(read.data !== undefined && !locating);
  return (
    <Sheet
      title={t(offline ? 'choice.offline' : 'choice.title')}
      backdropCloses={atRest}
      onMove={onMove}
      onClose={onClose}>
      <Loaded read={read}>
        {branches =>
          locating ? (
            <Waiting />
          ) : (
            <BranchRows branches={branches} atRest={atRest} {...choice} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
