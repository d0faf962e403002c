import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

export const useInForeground = (): boolean =>
  useSyncExternalStore(
    listener => focusManager.subscribe(listener),
    () => focusManager.isFocused(),
  );
