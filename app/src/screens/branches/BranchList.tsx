import Home2 from 'iconsax-react-native/dist/esm/Home2';
import Location from 'iconsax-react-native/dist/esm/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../components/Card';
import {Empty} from '../../components/states';
import {useMe} from '../../hooks/account';
import {type NearBranch} from '../../hooks/nearness';
import {hoursToday} from '../../text/dates';
import {distanceInWords, factLine} from '../../text/phrases';

interface Props {
  branches: NearBranch[];
  disabled?: boolean;
  onPress: (branchId: string) => void;
}

export function BranchList({branches, disabled, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const {homeBranchId} = useMe();
  if (branches.length === 0) {
    return <Empty icon={Location} title={t('branch.none')} />;
  }
  return branches.map(({id, name, metres, ...times}) => (
    <LinkCard
      key={id}
      icon={id === homeBranchId ? Home2 : Location}
      title={name}
      lines={[
        hoursToday(times),
        factLine(
          metres !== null && distanceInWords(metres),
          id === homeBranchId && t('branch.home'),
        ),
      ]}
      disabled={disabled}
      onPress={() => onPress(id)}
    />
  ));
}
