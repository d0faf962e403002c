// Stands in for all that a phone puts under the JavaScript bundle. It runs in
// Hermes 0.12, which has no classes and treats `let` and `const` as `var`.
import './newer-hermes';
import {
  TIMER_GLOBALS,
  outbox,
  reportCrash,
  runDueTimers,
  runTask,
} from './event-loop';
import {CAMERA_VIEW, lenient, nativeModules} from './modules';
import {answerRequest} from './network';
import {UI_MANAGER, describeViews, sendEvent} from './views';

const CONSOLE_ERROR = 3;

function powerOn(settings) {
  Object.assign(globalThis, TIMER_GLOBALS, {
    global: globalThis,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: nativeModules(settings),
    nativeFabricUIManager: lenient(UI_MANAGER),
    nativeLoggingHook: (text, level) =>
      level >= CONSOLE_ERROR && reportCrash(text),
    __nativeComponentRegistry__hasComponent: () => true,
    // iOS describes every such view at once; Android, each when it is first used.
    RN$LegacyInterop_UIManager_getConstants: () =>
      settings.platform === 'ios'
        ? {CameraView: CAMERA_VIEW}
        : {ViewManagerNames: ['CameraView'], LazyViewManagersEnabled: true},
    RN$LegacyInterop_UIManager_getConstantsForViewManager: name =>
      name === 'CameraView' ? CAMERA_VIEW : null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({
      bubblingEventTypes: {},
      directEventTypes: {},
    }),
  });
}

// What the test calls.
globalThis.nativeSide = {
  powerOn,
  launch: name =>
    runTask(() =>
      globalThis.RN$AppRegistry.runApplication(name, {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      }),
    ),
  answer: reply => runTask(() => answerRequest(reply)),
  send: (tag, event, details) => runTask(() => sendEvent(tag, event, details)),
  views: describeViews,
  /** Runs what is due, and hands over what the app has asked for since the last turn. */
  turn() {
    runDueTimers();
    return outbox.splice(0);
  },
};
