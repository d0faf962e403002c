import type {PassKind} from '@boxing-club/contract/subjects/products';

export type Flag = 0 | 1;

/** JSON in a text column. */
export type Json = string;

export interface Terms {
  kind: PassKind;
  title: string;
  sessions: number | null;
}

export interface MemberAtBranch {
  id: string;
  userId: string;
  branchId: string;
}

export const flag = (value: boolean): Flag => (value ? 1 : 0);
