import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ClubText} from './ClubText';
import {RoundButton} from './RoundButton';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** The sheet has begun to slide. */
  onMove?: () => void;
  children: ReactNode;
}

const OPENING = {duration: 160};

// The library's own grabber and background speak English to screen readers.
const Grabber = (): ReactNode => (
  <View className="my-3 h-1 w-24 self-center rounded-full bg-line" />
);

const Backing = ({style}: Pick<ViewProps, 'style'>): ReactNode => (
  <View
    pointerEvents="none"
    style={style}
    className="rounded-t-card bg-sheet"
  />
);

export function SheetPanel({
  title,
  onClose,
  onMove,
  children,
}: SheetPanelProps): ReactNode {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    // A modal is a window of its own, and gestures need a root in each.
    <GestureHandlerRootView
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={top + 24}
        animationConfigs={OPENING}
        handleComponent={Grabber}
        backgroundComponent={Backing}
        onAnimate={onMove}
        onClose={onClose}>
        <BottomSheetScrollView>
          <View className="gap-3 px-5" style={{paddingBottom: bottom + 24}}>
            <View className="flex-row items-center gap-2">
              <ClubText kind="heading" role="heading" className="flex-1">
                {title}
              </ClubText>
              <RoundButton
                look="bare"
                icon={CloseCircle}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
