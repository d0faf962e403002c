import {doorAdmits} from '@boxing-club/contract/hours';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ClubText} from '../../components/ClubText';
import {IconNote} from '../../components/IconNote';
import {Sheet} from '../../components/Sheet';
import {Empty, Loaded} from '../../components/states';
import type {Coordinates} from '../../device/location';
import {useMe} from '../../hooks/account';
import {useBranches} from '../../hooks/branches';
import {nearestFirst} from '../../hooks/nearness';
import {livePasses, usePasses} from '../../hooks/passes';
import {useOffline} from '../../store/connection';
import {serverNow} from '../../store/serverClock';
import {distanceInWords, sessionsInWords} from '../../text/phrases';

interface ChoiceProps {
  position: Coordinates | null;
  onChoose: (branchId: string) => void;
}

function BranchRows({
  branches,
  position,
  onChoose,
}: ChoiceProps & {branches: Branch[]}): ReactNode {
  const {t} = useTranslation();
  const {homeBranchId} = useMe();
  const offline = useOffline();
  const passes = livePasses(usePasses().data?.passes ?? []);
  // Fixed when first shown: a late position or reply must not move a row, or
  // change its height, under a thumb.
  const [rows] = useState(() =>
    nearestFirst(branches, position).map(branch => ({
      ...branch,
      open: doorAdmits(branch, serverNow()),
      pass: passes.find(pass => pass.branchId === branch.id),
    })),
  );

  if (rows.length === 0) {
    return <Empty icon={Home2} title={t('branch.none')} />;
  }
  return rows.map(({id, name, metres, open, pass}) => (
    <Pressable
      key={id}
      role="button"
      disabled={offline}
      onPress={() => onChoose(id)}
      className={`gap-1 rounded-card border bg-row px-5 py-3 active:opacity-70 ${pass ? 'border-violet' : 'border-row'} ${offline ? 'opacity-40' : ''}`}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <ClubText kind="label">{name}</ClubText>
        {metres !== null && (
          <ClubText kind="small" tone="muted">
            {distanceInWords(metres)}
          </ClubText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <IconNote
          icon={open ? TickCircle : Clock}
          tone={open ? 'good' : 'muted'}
          text={t(open ? 'choice.open' : 'choice.closed')}
        />
        {pass && (
          <IconNote
            icon={Ticket}
            tone="price"
            text={sessionsInWords(pass.sessionsLeft)}
          />
        )}
        {id === homeBranchId && (
          <IconNote icon={Home2} text={t('branch.home')} />
        )}
      </View>
    </Pressable>
  ));
}

/** The club-wide code's question. It never chooses for the member. */
export function BranchChoiceSheet({
  onClose,
  ...choice
}: ChoiceProps & {onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  const offline = useOffline();
  const read = useBranches();
  return (
    <Sheet
      title={t(offline ? 'choice.offline' : 'choice.title')}
      onClose={onClose}>
      <Loaded read={read}>
        {branches => <BranchRows branches={branches} {...choice} />}
      </Loaded>
    </Sheet>
  );
}
