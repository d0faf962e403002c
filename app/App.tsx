import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {StatusBar, useColorScheme, View} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {CrashBoundary} from './src/components/CrashBoundary';
import {lazyPart} from './src/components/lazyPart';
import {resumeAfterUpgrade} from './src/device/upgrades';
import {SignInScreen} from './src/screens/sign-in/SignInScreen';
import {watchConnection} from './src/services/connectionWatch';
import {resumeSignIn, useSignIn} from './src/store/signIn';
import {restoreLanguage} from './src/text/language';

const AccountNavigator = lazyPart(() =>
  import('./src/navigation/AccountNavigator').then(m => m.AccountNavigator),
);

export function App(): ReactNode {
  const {token, queries} = useSignIn();
  const [ready, setReady] = useState(false);
  const dark = useColorScheme() === 'dark';

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), resumeSignIn()]).then(() => {
      resumeAfterUpgrade();
      setReady(true);
    });
    return watchConnection();
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 items-center bg-page">
        <View className="w-full max-w-column flex-1">
          {ready && (
            // The key drops every screen's state along with the account.
            <QueryClientProvider key={token} client={queries}>
              <CrashBoundary>
                {token ? (
                  <AccountNavigator />
                ) : (
                  <SignInScreen onCodeSent={AccountNavigator.preload} />
                )}
              </CrashBoundary>
            </QueryClientProvider>
          )}
        </View>
      </View>
    </SafeAreaProvider>
  );
}
