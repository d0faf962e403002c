import type {Flag, Json, Terms} from './columns';

export interface ClubTables {
  /** Single values, such as the format version and the club-wide secret. */
  clubValues: {name: string; value: string};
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
