import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';

const DURATION = 180;

/**
 * Eases to 1 when something is shown and back to 0 when it is not, or jumps for
 * a person who has asked for less motion. It starts at rest unless `onMount`.
 */
export function useArrival(
  shown: boolean = true,
  {onMount = false}: {onMount?: boolean} = {},
): Animated.Value {
  const toValue = shown ? 1 : 0;
  const target = useRef(onMount ? 0 : toValue);
  const [progress] = useState(() => new Animated.Value(target.current));
  useEffect(() => {
    if (target.current === toValue) {
      return;
    }
    target.current = toValue;
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      reduced
        ? progress.setValue(toValue)
        : Animated.timing(progress, {
            toValue,
            duration: DURATION,
            easing: Easing.out(Easing.cubic),
            // Widths cannot be driven natively, and a browser has no such driver.
            useNativeDriver: false,
          }).start(),
    );
  }, [progress, toValue]);
  return progress;
}
