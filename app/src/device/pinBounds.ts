import type {Coordinates} from './placeTypes';

/** About 500 m, so that a lone pin shows its streets and not only its roof. */
const LEAST_MARGIN = 0.005;
const MARGIN_SHARE = 0.2;

function widened(degrees: number[]): [number, number] {
  const low = Math.min(...degrees);
  const high = Math.max(...degrees);
  const margin = Math.max((high - low) * MARGIN_SHARE, LEAST_MARGIN);
  return [low - margin, high + margin];
}

/** The part of the map that holds every pin clear of its edges. */
export function pinBounds(
  pins: Coordinates[],
): Record<'south' | 'north' | 'west' | 'east', number> | null {
  if (pins.length === 0) {
    return null;
  }
  const [south, north] = widened(pins.map(pin => pin.lat));
  const [west, east] = widened(pins.map(pin => pin.lng));
  return {south, north, west, east};
}
