// The server's clock as last seen in a reply. The phone's own may be wrong.
import {clubDate} from '@boxing-club/contract/club-time';

let serverAhead = 0;

export function setServerClock(moment: number): void {
  serverAhead = moment - Date.now();
}

export const serverNow = (): number => Date.now() + serverAhead;
export const serverToday = (): string => clubDate(serverNow());
