import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMutation} from '@tanstack/react-query';
import {useReread} from '../hooks/calls';
import {OfflineBanner} from './OfflineBanner';

export interface PageProps {
  header?: ReactNode;
  children: ReactNode;
  /** Buttons. They sit at the bottom, and scroll when the page is too long. */
  actions?: ReactNode;
  /** Stays in view under the scrolling part. */
  pinned?: ReactNode;
  /** The height of what floats over the page's bottom. */
  clearance?: number;
  /** Pulling down reads everything again. */
  refreshable?: boolean;
}

const GUTTER = 20;
const FILL = {flex: 1};

/** One scrolling column, clear of the system bars and the keyboard. */
export function Page({
  header,
  children,
  actions,
  pinned,
  clearance = 0,
  refreshable = false,
}: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refresh = useMutation({mutationFn: useReread()});
  const bottom = {paddingBottom: insets.bottom + clearance + GUTTER};
  const top = {paddingTop: header ? 0 : insets.top};
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <View className="flex-1 bg-page" style={top}>
        {header}
        <OfflineBanner />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          // Lets a keyboard scroll a page that has nothing to tap.
          tabIndex={0}
          contentContainerClassName="grow"
          refreshControl={
            refreshable ? (
              <RefreshControl
                refreshing={refresh.isPending}
                onRefresh={() => refresh.mutate()}
              />
            ) : undefined
          }>
          <View
            className="grow gap-4 p-5 pt-4"
            style={pinned ? undefined : bottom}>
            {children}
            {actions && <View className="mt-auto gap-2 pt-2">{actions}</View>}
          </View>
        </ScrollView>
        {pinned && (
          <View className="gap-2 px-5 pt-2" style={bottom}>
            {pinned}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
