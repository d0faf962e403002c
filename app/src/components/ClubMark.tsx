import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import palette from '../constants/palette.json';

const GLOVE =
  'M25 8h2c5.5 0 9 3.8 9 9v5c0 4-1.7 6.6-4 9H19c-4.3-2.2-8-5.3-8-9.5 0-2.3 1.4-3.8 3.2-3.8 1.7 0 2.8 1.2 3.2 3 .4 1.9 1.2 3.2 2.7 4.2a0.9 0.9 0 0 0 1-1.5c-1.1-.8-1.6-1.7-2-3.1-.4-2-1.4-3.4-2.9-4.1C16.5 11.3 19.9 8 25 8zM19 33h13v5a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2z';

export function ClubMark({size}: {size: number}): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={24} fill={palette.fixed.lime} />
        <Path d={GLOVE} fill={palette.fixed.night} />
      </Svg>
    </View>
  );
}
