import type {NamedPlace} from './placeTypes';

export async function openRoute({lat, lng}: NamedPlace): Promise<void> {
  window.open(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    '_blank',
    'noopener,noreferrer',
  );
}
