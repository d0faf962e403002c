import type {ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {lazyPart} from './lazyPart';
import type {SheetPanelProps} from './SheetPanel';

// The panel brings in Reanimated, which start-up does not need.
const SheetPanel = lazyPart(
  () => import('./SheetPanel').then(m => m.SheetPanel),
  ({children}) => (
    <View className="mt-auto rounded-t-card bg-sheet p-5">{children}</View>
  ),
);

export const preloadSheet = SheetPanel.preload;

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({
  backdropCloses = true,
  ...props
}: SheetPanelProps & {backdropCloses?: boolean}): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <View className="flex-1 items-center bg-[#000000b3]">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={backdropCloses ? props.onClose : undefined}
          style={StyleSheet.absoluteFill}
        />
        <View pointerEvents="box-none" className="w-full max-w-column flex-1">
          <SheetPanel {...props} />
        </View>
      </View>
    </Modal>
  );
}
