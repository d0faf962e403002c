import type {TrainingKey} from '@boxing-club/contract/subjects/trainings';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import type {AtBranch} from './atBranch';

interface FromAttendance {
  /** The coach's list that the check-in is made from. */
  training?: TrainingKey;
}

type AboutPass = {passId: string};

export type DeskParams = {
  MemberSearch: AtBranch & FromAttendance;
  DeskMember: AtBranch & {person: UserContact};
  ManualCheckIn: AtBranch &
    FromAttendance & {
      person: Omit<UserContact, 'phone'>;
      /** The name was confirmed on the screen before, so nothing more is asked. */
      confirmed?: boolean;
    };
  DoorCode: {codeId: string; name: string};
  Statement: AboutPass;
  CorrectPass: AboutPass & Pick<UserContact, 'memberName'>;
  CancelPass: AboutPass & Pick<UserContact, 'memberName'>;
  MoveNumber: {oldPhone?: string};
};
