import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {Dimensions, StatusBar, useColorScheme, View} from 'react-native';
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

const AccountNavigator = lazyPart(async () => {
  const [screens, texts] = await Promise.all([
    import(
      /* webpackChunkName: 'account' */ './src/navigation/AccountNavigator'
    ),
    import(/* webpackChunkName: 'account' */ './src/text/allTexts'),
  ]);
  texts.addAllTexts();
  return screens.AccountNavigator;
});

/** A browser has none at first, and without any the first render would be blank. */
const FIRST_METRICS = initialWindowMetrics ?? {
  insets: {top: 0, right: 0, bottom: 0, left: 0},
  frame: {x: 0, y: 0, ...Dimensions.get('window')},
};

/** How long a blank page is better than a spinner that costs a render. */
const BRIEF_WAIT = 300;

/** Restores what the device has stored, and loads the first screen's code. */
export async function prepareApp(): Promise<void> {
  await Promise.allSettled([restoreLanguage(), resumeSignIn()]);
  resumeAfterUpgrade();
  if (useSignIn.getState().token) {
    await Promise.race([
      AccountNavigator.preload(),
      new Promise(resolve => setTimeout(resolve, BRIEF_WAIT)),
    ]);
  }
}

/** An app that is `prepared` beforehand shows its first screen in one render. */
export function App({prepared = false}: {prepared?: boolean}): ReactNode {
  const {token, queries} = useSignIn();
  const [ready, setReady] = useState(prepared);
  const dark = useColorScheme() === 'dark';

  useEffect(() => {
    if (!prepared) {
      void prepareApp().then(() => setReady(true));
    }
    return watchConnection();
  }, [prepared]);

  return (
    <SafeAreaProvider initialMetrics={FIRST_METRICS}>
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
