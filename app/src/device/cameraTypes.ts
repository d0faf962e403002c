/** After `denied`, asking again can work. After `blocked`, only settings can. */
export type CameraAccess =
  'granted' | 'unasked' | 'denied' | 'blocked' | 'absent';

export type CameraFault =
  | 'absent'
  | 'blocked'
  | 'model_missing'
  | 'failed'
  /** The library's list of cameras is empty until the app is started again. */
  | 'unlisted';

export interface ReadyCamera {
  hasTorch: boolean;
  /** Moves to the next back lens, where the member has a choice of them. */
  switchLens?: () => void;
}

export interface CodeCameraProps {
  /** False releases the camera. */
  active: boolean;
  /** Stops the picture and the reads. */
  frozen: boolean;
  torch: boolean;
  /** Called for every frame that shows a code, many times a second. */
  onCode: (text: string) => void;
  onReady: (camera: ReadyCamera) => void;
  /** To recover, mount the camera again under a new key. */
  onFault: (fault: CameraFault) => void;
}
