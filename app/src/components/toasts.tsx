import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {create} from 'zustand';
import {announce} from '../device/announce';
import {ClubText} from './ClubText';

const LOOK: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && (
      <View pointerEvents="none" className="mx-5 rounded-card bg-ink px-5 py-3">
        <ClubText kind="label" tone="inverse" centred>
          {text1}
        </ClubText>
      </View>
    ),
};

const useHidden = create(() => false);

/** For a screen that nothing may cover, for as long as it is open. */
export function useNoToasts(): void {
  useEffect(() => {
    useHidden.setState(true);
    return () => useHidden.setState(false);
  }, []);
}

export function ToastHost(): ReactNode {
  const {top} = useSafeAreaInsets();
  if (useHidden()) {
    return null;
  }
  // Toasts only inform, so taps go through to the header under them.
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0">
      <Toast config={LOOK} topOffset={top + 12} visibilityTime={3000} />
    </View>
  );
}

export function flashNotice(text: string): void {
  Toast.show({text1: text});
  announce(text);
}
