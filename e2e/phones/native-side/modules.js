// The native modules, each shaped from its library's source. Those that hold
// or report something are written out; those that only draw do nothing.
import {later, outbox, queueMicrotask, reportCrash} from './event-loop';
import {networking} from './network';
import {DOM, WINDOW} from './views';

/** A module whose other methods do nothing. */
export const lenient = (members = {}, result = () => undefined) =>
  new Proxy(members, {
    get: (known, name) =>
      name in known || name === 'then' || typeof name === 'symbol'
        ? known[name]
        : () => (name === 'getConstants' ? {} : result()),
  });

const withConstants = (constants, members) =>
  lenient({...constants, getConstants: () => constants, ...members});

const resolving =
  work =>
  (...args) =>
    Promise.resolve(work(...args));

const DRAWING_ONLY = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'DeviceEventManager',
  'HeadlessJsTaskSupport',
  'ImageLoader',
  'IntentAndroid',
  'KeyboardObserver',
  'LinkingManager',
  'ModalManager',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'NativeIdleCallbacksCxx',
  'RNGestureHandlerModule',
  'RNMapsAirModule',
  'RNSModule',
  'RNSVGRenderableModule',
  'RNSVGSvgViewModule',
  'SoundManager',
  'WebSocketModule',
];

const reactNativeModules = platform => ({
  ...Object.fromEntries(DRAWING_ONLY.map(name => [name, lenient()])),
  PlatformConstants: withConstants({
    reactNativeVersion: {major: 0, minor: 86, patch: 3},
    ...(platform === 'android'
      ? {Version: 36}
      : {osVersion: '27.0', systemName: 'iOS', interfaceIdiom: 'phone'}),
  }),
  DeviceInfo: withConstants({Dimensions: {window: WINDOW, screen: WINDOW}}),
  SourceCode: withConstants({scriptURL: 'assets://index.bundle'}),
  AppState: withConstants({initialAppState: 'active'}),
  Appearance: lenient({getColorScheme: () => 'light'}),
  I18nManager: withConstants({isRTL: false}),
  StatusBarManager: withConstants({HEIGHT: 24}),
  NativeReactNativeFeatureFlagsCxx: lenient(),
  NativeMicrotasksCxx: {queueMicrotask},
  NativeDOMCxx: lenient(DOM),
  ExceptionsManager: lenient({
    reportException: ({message, stack}) =>
      reportCrash(
        [
          message,
          ...stack.map(frame => `${frame.methodName}:${frame.lineNumber}`),
        ].join('\n  at '),
      ),
  }),
  Networking: lenient(networking(platform)),
  Vibration: lenient({vibrate: () => outbox.push({buzz: true})}),
});

function storageModules() {
  const stored = new Map();
  let password = null;
  return {
    RNAsyncStorage: {
      legacy_multiGet: resolving(keys =>
        keys.map(key => [key, stored.get(key) ?? null]),
      ),
      legacy_multiSet: resolving(pairs =>
        pairs.forEach(([key, value]) => stored.set(key, value)),
      ),
      legacy_multiRemove: resolving(keys =>
        keys.forEach(key => stored.delete(key)),
      ),
      legacy_getAllKeys: resolving(() => [...stored.keys()]),
    },
    RNKeychainManager: lenient({
      setGenericPasswordForOptions: resolving((_options, _user, secret) => {
        password = secret;
        return {};
      }),
      getGenericPasswordForOptions: resolving(
        () => password !== null && {password},
      ),
      resetGenericPasswordForOptions: resolving(() => {
        password = null;
        return true;
      }),
    }),
  };
}

/** Reanimated and Worklets each put a C++ object in a global. It hands out
 * empty handles, and no worklet runs. */
const installing = name =>
  lenient({
    installTurboModule() {
      globalThis[name] = lenient(
        {getStaticFeatureFlag: () => false},
        () => ({}),
      );
      return true;
    },
  });

const BACK_CAMERA = {
  id: '0',
  position: 'back',
  hasTorch: true,
  physicalDevices: ['wide-angle-camera'],
  hardwareLevel: 'full',
  formats: [],
};

export const nativeModules = ({platform, serverUrl}) => ({
  ...reactNativeModules(platform),
  ...storageModules(),
  RNCConfigModule: {getConfig: () => ({config: {SERVER_URL: serverUrl}})},
  RNCNetInfo: lenient({
    getCurrentState: resolving(() => ({
      type: 'wifi',
      isConnected: true,
      details: {},
    })),
  }),
  RNPermissions: lenient({
    check: resolving(() => 'granted'),
    request: resolving(() => 'granted'),
    checkNotifications: resolving(() => ({status: 'granted', settings: {}})),
  }),
  RNCGeolocation: lenient({
    getCurrentPosition: (_options, report) =>
      later(() => report({coords: {latitude: 43.24, longitude: 76.92}})),
  }),
  NotifeeApiModule: lenient({getTriggerNotificationIds: resolving(() => [])}),
  RNCSafeAreaContext: withConstants({
    initialWindowMetrics: {
      insets: {top: 47, right: 0, bottom: 34, left: 0},
      frame: {x: 0, y: 0, ...WINDOW},
    },
  }),
  CameraDevices: withConstants({availableCameraDevices: [BACK_CAMERA]}),
  CameraView: lenient(),
  WorkletsModule: installing('__workletsModuleProxy'),
  ReanimatedModule: installing('__reanimatedModuleProxy'),
});

/** VisionCamera 4 is an old-style view, which React Native asks the native side to describe. */
export const CAMERA_VIEW = {
  NativeProps: {
    isActive: 'boolean',
    cameraId: 'String',
    torch: 'String',
    codeScannerOptions: 'Map',
  },
  directEventTypes: Object.fromEntries(
    ['CodeScanned', 'Started', 'Stopped', 'Error'].map(event => [
      `top${event}`,
      {registrationName: `on${event}`},
    ]),
  ),
  bubblingEventTypes: {},
  Commands: {},
};
