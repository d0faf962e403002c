import type {TrainingKey} from '@boxing-club/contract/subjects/trainings';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import type {AtBranch} from './atBranch';

export type DeskParams = {
  MemberSearch: AtBranch;
  DeskMember: AtBranch & {person: UserContact};
  ManualCheckIn: AtBranch & {
    person: Omit<UserContact, 'phone'>;
    /** The coach's list that the check-in is made from. */
    training?: TrainingKey;
  };
  DoorCode: {codeId: string; name: string};
};
