import {useEffect, useRef} from 'react';
import {flashNotice} from '../../components/toasts';
import {chime} from '../../device/chime';
import {useDoorLog} from '../../hooks/desk';
import type {AtBranch} from '../../navigation/params/atBranch';
import {factLine, nameInWords} from '../../text/phrases';
import {refusalInWords} from './refusalInWords';

/**
 * Calls the admin to a new refusal, whichever staff screen is open. Each row
 * does so once, and those that were there at the start do not.
 */
export function RefusalAlert({branchId}: AtBranch): null {
  const open = useDoorLog(branchId).data?.open;
  const seen = useRef<Set<string>>(null);
  useEffect(() => {
    if (!open) {
      return;
    }
    const before = seen.current;
    const newest = before && open.find(({id}) => !before.has(id));
    seen.current = new Set([...(before ?? []), ...open.map(({id}) => id)]);
    if (newest) {
      chime();
      flashNotice(factLine(nameInWords(newest), refusalInWords(newest)));
    }
  }, [open]);
  return null;
}
