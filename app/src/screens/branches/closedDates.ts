import type {OpeningTimes} from '@boxing-club/contract/hours';
import {serverToday} from '../../store/serverClock';

export const comingClosedDates = ({closedDates}: OpeningTimes): string[] =>
  closedDates.filter(date => date >= serverToday());
