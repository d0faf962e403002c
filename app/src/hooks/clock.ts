import {SECOND} from '@boxing-club/contract/club-time';
import {useEffect, useReducer} from 'react';
import {serverNow, useClockFace} from '../store/serverClock';

/** A new render every minute, and when the app resumes or the clock is put right. */
export function useServerMinute(): void {
  useClockFace(({minute}) => minute);
  useClockFace(({inDoubt}) => inDoubt);
}

/** The server's time, with a new render every second. */
export function useTickingNow(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, []);
  return serverNow();
}

export const useSecondsUntil = (moment: number): number =>
  Math.max(0, Math.ceil((moment - useTickingNow()) / SECOND));
