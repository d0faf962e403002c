import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {useSignIn} from './signIn';

/** Sign-out removes all that is kept under `account:`. */
const DESK_BRANCH_KEY = 'account:desk-branch';

export type Area = 'member' | 'staff';

interface Choices {
  /** Staff land on their own screens. Members have no other. */
  area: Area;
  switchArea: () => void;
  /** The branch that an admin of several is working at. */
  deskBranchId: string | null;
}

export const useArea = create<Choices>(set => ({
  area: 'staff',
  switchArea: () =>
    set(({area}) => ({area: area === 'staff' ? 'member' : 'staff'})),
  deskBranchId: null,
}));

export function chooseDeskBranch(deskBranchId: string): void {
  useArea.setState({deskBranchId});
  // A full disk costs only the memory of the choice.
  AsyncStorage.setItem(DESK_BRANCH_KEY, deskBranchId).catch(() => {});
}

async function recallDeskBranch(token: string | null): Promise<void> {
  const deskBranchId = token && (await AsyncStorage.getItem(DESK_BRANCH_KEY));
  if (deskBranchId && useSignIn.getState().token === token) {
    useArea.setState({deskBranchId});
  }
}

function startAfresh({token}: {token: string | null}): void {
  useArea.setState(useArea.getInitialState());
  recallDeskBranch(token).catch(() => {});
}

// In a browser this module may load after the sign-in was resumed.
startAfresh(useSignIn.getState());
useSignIn.subscribe(startAfresh);
