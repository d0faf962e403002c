import {SECOND} from '@boxing-club/contract/club-time';
import {useEffect, useReducer} from 'react';
import {serverNow} from '../store/serverClock';

/** The server's time, with a new render every `interval`. */
export function useTickingNow(interval: number = SECOND): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, interval);
    return () => clearInterval(timer);
  }, [interval]);
  return serverNow();
}

export const useSecondsUntil = (moment: number): number =>
  Math.max(0, Math.ceil((moment - useTickingNow()) / SECOND));
