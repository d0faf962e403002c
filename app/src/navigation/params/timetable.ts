import type {Branch} from '@boxing-club/contract/subjects/branches';
import type {Group} from '@boxing-club/contract/subjects/groups';
import type {
  CoachSlot,
  TrainingKey,
} from '@boxing-club/contract/subjects/trainings';
import type {AtBranch} from './atBranch';

export type TimetableParams = {
  BranchSettings: AtBranch;
  BranchEditor: {branch?: Branch};
  HoursEditor: {branch: Branch};
  BranchPhotos: AtBranch;
  GroupEditor: AtBranch & {group?: Group};
  Attendance: TrainingKey;
  CoachSlots: {coachId: string};
  SlotEditor: {
    coachId: string;
    branchIds: string[];
    others: CoachSlot[];
    slot?: CoachSlot;
  };
};
