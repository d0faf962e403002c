import type {TrainingKey} from '@boxing-club/contract/subjects/trainings';
import type {AtBranch} from './atBranch';

export type TimetableParams = {
  BranchSettings: AtBranch;
  BranchEditor: Partial<AtBranch>;
  HoursEditor: AtBranch;
  BranchPhotos: AtBranch;
  GroupEditor: AtBranch & {groupId?: string};
  Attendance: TrainingKey;
  CoachSlots: {coachId: string};
  SlotEditor: {coachId: string; slotId?: string};
};
