import type {Gender} from '@boxing-club/contract/subjects/users';
import type {Flag} from './columns';

export interface UserTables {
  users: {
    id: string;
    phone: string;
    firstName: string;
    lastName: string;
    birthDate: string | null;
    gender: Gender;
    homeBranchId: string | null;
    remindersOn: Flag;
    noticesReadAt: number;
    createdAt: number;
    consentAt: number | null;
    deletedAt: number | null;
    /** Set from deletion until the personal data is removed. */
    purgeAt: number | null;
  };
  /** In UTF-8: bytes sort alike in both databases, whatever the collation. */
  searchSuffixes: {branchId: string; suffix: Buffer; userId: string};
  /** The numbers are left out, so that nothing here outlives a deleted account. */
  numberMoves: {
    id: string;
    userId: string;
    byUserId: string;
    at: number;
    note: string | null;
  };
}
