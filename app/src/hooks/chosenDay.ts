import {useState} from 'react';
import {serverToday} from '../store/serverClock';

/** The day that a screen shows. Left on today, it moves on at midnight. */
export function useChosenDay(): [day: string, choose: (day: string) => void] {
  const [chosen, setChosen] = useState<string | null>(null);
  return [
    chosen ?? serverToday(),
    day => setChosen(day === serverToday() ? null : day),
  ];
}
