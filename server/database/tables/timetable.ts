import type {Weekday} from '@boxing-club/contract/club-time';
import type {Audience} from '@boxing-club/contract/subjects/groups';
import type {TrainingKind} from '@boxing-club/contract/subjects/trainings';
import type {Flag, Json} from './columns';

interface Seat {
  groupId: string;
  userId: string;
  joinedAt: number;
}

export interface TimetableTables {
  branches: {
    id: string;
    name: string;
    lat: number;
    lng: number;
    hours: Json;
    closedDates: Json;
    address: string | null;
    phone: string | null;
    qrSecret: string;
    active: Flag;
    /** While it is switched off: the date from which its passes are owed their days. */
    offSince: string | null;
  };
  coachSlots: {
    id: string;
    coachId: string;
    branchId: string;
    weekday: Weekday;
    startTime: string;
    durationMin: number;
  };
  groups: {
    id: string;
    branchId: string;
    coachId: string;
    audience: Audience;
    weekdays: Json;
    startTime: string;
    durationMin: number;
    capacity: number;
    active: Flag;
    /** The row says what happens from this date on; `pastTrainings` has the days before. */
    firstDate: string;
  };
  pastTrainings: {
    groupId: string;
    date: string;
    coachId: string;
    audience: Audience;
    startTime: string;
    durationMin: number;
  };
  seats: Seat;
  formerSeats: Seat & {leftAt: number};
  absences: {
    kind: TrainingKind;
    trainingId: string;
    date: string;
    userId: string;
  };
}
