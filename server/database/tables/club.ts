import type {Flag, Json, Terms} from './columns';

export interface ClubTables {
  /** Single values, such as the format version and the club-wide secret. */
  clubValues: {name: string; value: string};
  /** Which record a form's save has made, so that a repeat makes no other. */
  attempts: {
    userId: string;
    kind: string;
    attemptId: string;
    recordId: string;
    inputHash: string;
    at: number;
  };
  staff: {userId: string; clubAdmin: Flag; branchIds: Json};
  photos: {
    id: string;
    /** Null for a coach's photo. */
    branchId: string | null;
    position: number;
    jpeg: Buffer;
  };
  coaches: {
    id: string;
    userId: string;
    displayName: string;
    bio: string;
    photoId: string | null;
    branchIds: Json;
    active: Flag;
  };
  products: Terms & {
    id: string;
    branchId: string;
    validDays: number;
    priceKzt: number;
    active: Flag;
  };
}
