import type {TrainingKey} from '@boxing-club/contract/inputs';
import type {
  Branch,
  Coach,
  CoachSlot,
  Group,
  Product,
} from '@boxing-club/contract/models';
import type {UserContact, StaffMember} from '@boxing-club/contract/views';

type AtBranch = {branchId: string};

/** Every screen, and what it is opened with. An editor with no record adds one. */
export type ScreenParams = {
  ProfileSetup: undefined;
  BranchPicker: undefined;

  Tabs: undefined;
  Profile: undefined;
  ProfileEditor: undefined;
  Notices: undefined;

  Home: undefined;
  Calendar: undefined;
  History: undefined;
  BranchesMap: undefined;
  Coaches: undefined;
  Door: undefined;
  Branch: AtBranch;
  Group: {groupId: string};
  Coach: {coachId: string};
  Buy: AtBranch;
  Order: {orderId: string};
  BookTraining: AtBranch & {coachId?: string};
  Booking: {bookingId: string};

  Desk: undefined;
  Till: undefined;
  OwnBranch: undefined;
  CoachDay: undefined;
  Club: undefined;
  MemberSearch: AtBranch;
  DeskMember: AtBranch & {person: UserContact};
  ManualCheckIn: AtBranch & {person: Omit<UserContact, 'phone'>};
  DoorCode: {codeId: string; name: string};
  BranchSettings: AtBranch;
  BranchEditor: {branch?: Branch};
  HoursEditor: {branch: Branch};
  BranchPhotos: AtBranch;
  ProductEditor: AtBranch & {product?: Product};
  GroupEditor: AtBranch & {group?: Group};
  CoachEditor: {coach?: Coach};
  StaffEditor: {person?: StaffMember};
  Attendance: TrainingKey;
  CoachSlots: {coachId: string};
  SlotEditor: {
    coachId: string;
    branchIds: string[];
    others: CoachSlot[];
    slot?: CoachSlot;
  };
};

export interface OpenedWith<Name extends keyof ScreenParams> {
  route: {params: ScreenParams[Name]};
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
