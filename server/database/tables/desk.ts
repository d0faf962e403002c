import type {
  DoorReason,
  NoPassDetail,
} from '@boxing-club/contract/subjects/door';
import type {MemberAtBranch} from './columns';

export interface DeskTables {
  doorRefusals: MemberAtBranch & {
    at: number;
    reason: DoorReason;
    detail: NoPassDetail | null;
  };
}
