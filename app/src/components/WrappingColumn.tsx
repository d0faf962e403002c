import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

const LONG_WORD = 112;

/**
 * A column in a wrapping row. With large text it takes a line of its own,
 * where it would otherwise break its words.
 */
export function WrappingColumn({children}: {children: ReactNode}): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <View
      className="shrink grow gap-0.5 web:!basis-[7rem]"
      style={{flexBasis: LONG_WORD * fontScale}}>
      {children}
    </View>
  );
}
