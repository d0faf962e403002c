import {Component, useSyncExternalStore} from 'react';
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
const deviceListeners = new Set<() => void>();

/** Call `scan`, `fail` and `setDevice` inside `act`. */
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
    const error = Object.assign(new Error(message), {code});
    mounted?.props.onError?.(error as CameraRuntimeError);
  },
  /** Null for a phone that lists no back camera. */
  setDevice(next: {hasTorch: boolean} | null) {
    device = next ? {id: 'back', ...next} : undefined;
    deviceListeners.forEach(listener => listener());
  },
  reset() {
    device = BACK_CAMERA;
    camera.mounts = 0;
    camera.focusedAt = null;
  },
};

function onDevicesChanged(listener: () => void) {
  deviceListeners.add(listener);
  return () => deviceListeners.delete(listener);
}

export const useCameraDevice = () =>
  useSyncExternalStore(onDevicesChanged, () => device);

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
      camera.fail('device/flash-unavailable');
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
