import type {Branch} from '@boxing-club/contract/subjects/branches';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {lazyPart} from '../../components/lazyPart';
import {mapsKeyFor} from '../../device/buildSettings';
import {useClubInfo} from '../../hooks/club';
import {DrawnPins} from './DrawnPins';

const GooglePinsMap = lazyPart(() =>
  import('../../device/GooglePinsMap').then(m => m.GooglePinsMap),
);

interface Props {
  branches: Branch[];
  onPress?: (branchId: string) => void;
}

/** Google's map when a key is set: without one it would crash the app. */
export function BranchPins({branches, onPress}: Props): ReactNode {
  const apiKey = mapsKeyFor(useClubInfo().data?.webMapsKey ?? null);
  return (
    <View
      className={`overflow-hidden rounded-card border border-edge bg-card ${branches.length > 1 ? 'h-[380px]' : 'h-[160px]'}`}>
      {apiKey ? (
        <GooglePinsMap apiKey={apiKey} pins={branches} onPinPress={onPress} />
      ) : (
        <DrawnPins branches={branches} onPress={onPress} />
      )}
    </View>
  );
}
