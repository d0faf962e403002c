// The server's clock as last seen in a reply. The phone's own may be wrong.
import {DAY, MINUTE, clubDate} from '@boxing-club/contract/club-time';
import {create} from 'zustand';

/** One moment, by both clocks. */
export interface ClockReading {
  server: number;
  phone: number;
}

/** A phone that says more time has passed may simply have the wrong date. */
const LONGEST_BELIEVED_GAP = 7 * DAY;

let lastReading: ClockReading | null = null;
let serverAhead = 0;

export const serverNow = (): number => Date.now() + serverAhead;
export const serverToday = (): string => clubDate(serverNow());

/** Changes when what depends on the time should be drawn again. */
export const useClockFace = create(() => ({minute: 0, inDoubt: false}));

/** While true, the clock stands near the server's last word, and may be behind. */
export const isDateInDoubt = (): boolean => useClockFace.getState().inDoubt;

export function turnClockFace(inDoubt: boolean = isDateInDoubt()): void {
  useClockFace.setState({minute: Math.floor(serverNow() / MINUTE), inDoubt});
}

export function setServerClock(moment: number): void {
  lastReading = {server: moment, phone: Date.now()};
  serverAhead = moment - lastReading.phone;
  turnClockFace(false);
}

export const lastClockReading = (): ClockReading | null => lastReading;

/** Carries the clock over from the last launch, for a start with no signal. */
export function resumeServerClock(reading: ClockReading): void {
  const gap = Date.now() - reading.phone;
  const believed = gap >= 0 && gap <= LONGEST_BELIEVED_GAP;
  lastReading = reading;
  serverAhead = reading.server - (believed ? reading.phone : Date.now());
  turnClockFace(!believed);
}
