import {readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {Component} from 'react';
import type {
  CameraProps,
  CameraRuntimeError,
  Code,
  Point,
} from 'react-native-vision-camera';

export {useCodeScanner} from 'react-native-vision-camera/src/hooks/useCodeScanner';

type Device = {id: string; hasTorch: boolean} | undefined;

const BACK_CAMERA: Device = {id: 'back', hasTorch: true};
let device: Device = BACK_CAMERA;
let mounted: Camera | undefined;

const LIBRARY = dirname(
  require.resolve('react-native-vision-camera/package.json'),
);
const source = path => readFileSync(join(LIBRARY, path), 'utf8');

/** From the library's own types and Android source, so that a test cannot make one up. */
const ERROR_CODES = [
  ...source('src/CameraError.ts').matchAll(/'([a-z-]+)\/([a-z-]+)'/g),
  ...source(
    'android/src/main/java/com/mrousavy/camera/core/CameraError.kt',
  ).matchAll(/CameraError\(\s*"([a-z-]+)",\s*"([a-z-]+)"/g),
].map(([, domain, id]) => `${domain}/${id}`);

/** Call `scan` and `fail` inside `act`. */
export const camera = {
  get isMounted() {
    return mounted !== undefined;
  },
  get isActive() {
    return mounted?.props.isActive ?? false;
  },
  get torch() {
    return mounted?.props.torch === 'on';
  },
  mounts: 0,
  focusedAt: null as Point | null,
  /** One frame with these codes. As on a phone, it can come after a stop. */
  scan(...values: string[]) {
    const codes = values.map((value): Code => ({type: 'qr', value}));
    mounted?.props.codeScanner?.onCodeScanned(codes, {width: 640, height: 480});
  },
  fail(code = 'device/camera-already-in-use', message = 'The camera failed') {
    if (!ERROR_CODES.includes(code)) {
      throw new Error(`The library never sends ${code}`);
    }
    const error = Object.assign(new Error(message), {code});
    mounted?.props.onError?.(error as CameraRuntimeError);
  },
  /** Null for an empty list. The library reads it once, so set it before the scanner opens. */
  setDevice(next: {hasTorch: boolean} | null) {
    device = next ? {id: 'back', ...next} : undefined;
  },
  reset() {
    device = BACK_CAMERA;
    camera.mounts = 0;
    camera.focusedAt = null;
  },
};

export const useCameraDevice = () => device;
export const useCameraDevices = () => (device ? [device] : []);

export class Camera extends Component<CameraProps> {
  componentDidMount() {
    // eslint-disable-next-line consistent-this -- the controls need the live view
    mounted = this;
    camera.mounts += 1;
    this.componentDidUpdate({isActive: false});
  }

  componentDidUpdate(before: {isActive: boolean}) {
    const {isActive, onStarted, onStopped, torch} = this.props;
    if (torch === 'on' && !this.props.device.hasTorch) {
      camera.fail('device/flash-not-available');
    }
    if (isActive !== before.isActive) {
      (isActive ? onStarted : onStopped)?.();
    }
  }

  componentWillUnmount() {
    mounted = mounted === this ? undefined : mounted;
  }

  async focus(point: Point) {
    camera.focusedAt = point;
  }

  render() {
    return null;
  }
}
