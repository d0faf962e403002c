import {useEffect, useRef, useState} from 'react';
import {
  checkCamera,
  knownCameraAccess,
  requestCamera,
} from '../../device/cameraAccess';
import {type CameraAccess, type CameraFault} from '../../device/cameraTypes';
import {useInForeground} from '../../hooks/foreground';

export type CameraObstacle = Exclude<CameraAccess, 'granted'> | CameraFault;

interface CameraControl {
  state: 'checking' | 'granted' | CameraObstacle;
  /** Prompts where the system still does, and else checks again. */
  ask: () => void;
  onFault: (fault: CameraFault) => void;
}

/** Checks again whenever the app returns, as it does from Settings. */
export function useCameraState(): CameraControl {
  const [state, setState] = useState<CameraControl['state']>(
    () => knownCameraAccess() ?? 'checking',
  );
  const [fault, setFault] = useState<CameraFault | null>(null);
  const goesAhead = useRef(state === 'granted');
  const inForeground = useInForeground();
  const fail = (): void => setFault('failed');

  useEffect(() => {
    let current = inForeground;
    // A check would hold up the camera, which itself reports a grant that is gone.
    if (goesAhead.current) {
      goesAhead.current = false;
    } else if (inForeground) {
      setFault(null);
      checkCamera().then(access => {
        // The permission dialog itself takes the app out of the foreground, and
        // a check on return knows less than the request that just answered.
        if (current) {
          setState(known =>
            access === 'unasked' && known === 'denied' ? known : access,
          );
        }
      }, fail);
    }
    return () => {
      current = false;
    };
  }, [inForeground]);

  return {
    // Kept apart, so that a check that ends late cannot wipe a fault.
    state:
      state === 'granted' || state === 'checking' ? (fault ?? state) : state,
    ask: () =>
      void requestCamera().then(access => {
        setState(access);
        setFault(null);
      }, fail),
    onFault: setFault,
  };
}
