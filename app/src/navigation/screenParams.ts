import type {AtBranch} from './params/atBranch';
import type {BuyingParams} from './params/buying';
import type {ClubParams} from './params/club';
import type {DeskParams} from './params/desk';
import type {TillParams} from './params/till';
import type {TimetableParams} from './params/timetable';

/** Every screen, and what it is opened with. An editor with no record adds one. */
export type ScreenParams = DeskParams &
  TillParams &
  TimetableParams &
  ClubParams &
  BuyingParams & {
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
    BookTraining: AtBranch & {coachId?: string};
    Booking: {bookingId: string};

    Desk: undefined;
    Till: undefined;
    OwnBranch: undefined;
    CoachDay: undefined;
    Club: undefined;
  };

export interface OpenedWith<Name extends keyof ScreenParams> {
  route: {params: ScreenParams[Name]};
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
