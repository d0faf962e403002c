import {SECOND} from '@boxing-club/contract/club-time';
import {useEffect, useReducer} from 'react';
import {serverNow} from '../store/serverClock';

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
