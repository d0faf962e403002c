import type {ReactNode} from 'react';
import {View} from 'react-native';

/** Buttons, side by side as far as they fit. */
export const ButtonRow = ({children}: {children: ReactNode}): ReactNode => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
);
