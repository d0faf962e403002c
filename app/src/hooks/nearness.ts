import {compareNames} from '@boxing-club/contract/names';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import {useEffect, useState} from 'react';
import {
  askAndLocate,
  locateIfAllowed,
  type Coordinates,
} from '../device/location';

const EARTH_RADIUS = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

function metresBetween(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(haversine));
}

export interface NearBranch extends Branch {
  metres: number | null;
}

/** The active branches by distance, or by name when there is no position. */
export const nearestFirst = (
  branches: Branch[],
  position: Coordinates | null,
): NearBranch[] =>
  branches
    .filter(branch => branch.active)
    .map(branch => ({
      ...branch,
      metres: position && metresBetween(position, branch),
    }))
    .sort(
      (a, b) =>
        (a.metres ?? 0) - (b.metres ?? 0) || compareNames(a.name, b.name),
    );

/** A fix that the device has at hand comes within this; a new one is not waited for. */
const QUICK_FIX_TIME = 1000;

interface Position {
  position: Coordinates | null;
  /** For a list that cannot be reordered once shown: a position may be about to come. */
  locating: boolean;
  /** Prompts for permission, and tells whether a position came of it. */
  ask: () => Promise<boolean>;
}

/** Where the device is, if that was allowed earlier. Only `ask` prompts. */
export function usePosition(): Position {
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [locating, setLocating] = useState(true);
  useEffect(() => {
    const patience = setTimeout(() => setLocating(false), QUICK_FIX_TIME);
    void locateIfAllowed().then(found => {
      setPosition(found);
      setLocating(false);
    });
    return () => clearTimeout(patience);
  }, []);
  return {
    position,
    locating,
    ask: async () => {
      const found = await askAndLocate();
      setPosition(found);
      return found !== null;
    },
  };
}
