import type {Weekday} from '@boxing-club/contract/club-time';
import type {Audience} from '@boxing-club/contract/subjects/groups';
import type {TrainingKind} from '@boxing-club/contract/subjects/trainings';
import type {Flag, Json} from './columns';

export interface TimetableTables {
  branches: {
    id: string;
    name: string;
    lat: number;
    lng: number;
    hours: Json;
    closedDates: Json;
    qrSecret: string;
    active: Flag;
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
  };
  seats: {groupId: string; userId: string; joinedAt: number};
  absences: {
    kind: TrainingKind;
    trainingId: string;
    date: string;
    userId: string;
  };
}
