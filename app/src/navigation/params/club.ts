import type {AtBranch} from './atBranch';

/** With no id, each editor makes a new record. */
export type ClubParams = {
  ProductEditor: AtBranch & {productId?: string};
  CoachEditor: {coachId?: string};
  StaffEditor: {userId?: string};
};
