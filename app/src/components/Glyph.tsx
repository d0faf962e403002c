import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {usePalette, type ColorName} from '../hooks/palette';

interface Props {
  icon: Icon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** An icon in a theme colour. It always stands beside words or under a label. */
export function Glyph({
  icon: Drawn,
  color = 'ink',
  size = 24,
  filled = false,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawn
        size={size}
        color={palette[color]}
        variant={filled ? 'Bold' : 'Linear'}
      />
    </View>
  );
}
