import {create} from 'zustand';
import {useSignIn} from './signIn';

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

useSignIn.subscribe(() => useArea.setState(useArea.getInitialState()));
