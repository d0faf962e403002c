import Profile from 'iconsax-react-native/dist/esm/Profile';
import type {ReactNode} from 'react';
import {Image, View} from 'react-native';
import {onServer} from '../services/api';
import {Glyph} from './Glyph';

/** A coach's photo. Their name always stands beside it. */
export function Portrait({
  url,
  size,
}: {
  url: string | null;
  size: number;
}): ReactNode {
  const box = {width: size, height: size};
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-line"
      style={box}>
      {url ? (
        <Image source={{uri: onServer(url)}} style={box} />
      ) : (
        <Glyph icon={Profile} color="muted" size={size / 2} filled />
      )}
    </View>
  );
}
