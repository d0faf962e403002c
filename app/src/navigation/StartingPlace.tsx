import {useFocusEffect} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {keepFilesOnDevice, upgradeWhenLeftAlone} from '../device/upgrades';
import {useClubInfo} from '../hooks/club';

/**
 * Wraps an area's first tab. A reload ends on that screen anyway, so it is the
 * one place where a new build can take over unnoticed.
 */
export function StartingPlace({children}: {children: ReactNode}): ReactNode {
  const club = useClubInfo().data;
  const withMaps = club && club.webMapsKey !== null;
  useEffect(() => {
    if (withMaps !== undefined) {
      return keepFilesOnDevice({withMaps});
    }
  }, [withMaps]);
  useFocusEffect(upgradeWhenLeftAlone);
  return children;
}
