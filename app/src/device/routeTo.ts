import {Linking, Platform} from 'react-native';
import type {NamedPlace} from './placeTypes';

// Parentheses enclose the label, and `encodeURIComponent` lets them through.
const geoLabel = (name: string): string =>
  encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** Hands the place to the phone's maps app. Rejects if it has none. */
export async function openRoute({name, lat, lng}: NamedPlace): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'android'
      ? `geo:0,0?q=${lat},${lng}(${geoLabel(name)})`
      : `https://maps.apple.com/?daddr=${lat},${lng}`,
  );
}
