import type {Coach} from '@boxing-club/contract/subjects/coaches';
import type {Product} from '@boxing-club/contract/subjects/products';
import type {StaffMember} from '@boxing-club/contract/subjects/staff';
import type {AtBranch} from './atBranch';

export type ClubParams = {
  ProductEditor: AtBranch & {product?: Product};
  CoachEditor: {coach?: Coach};
  StaffEditor: {person?: StaffMember};
};
