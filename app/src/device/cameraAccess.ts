import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import {MINUTE} from '@boxing-club/contract/club-time';
import type {CameraAccess} from './cameraTypes';

export type {CameraAccess};

const CAMERA =
  Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.CAMERA
    : PERMISSIONS.IOS.CAMERA;

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'absent',
};

// Android's check says "denied" for unasked, denied and blocked alike. Only a
// request tells them apart, so a refusal is remembered. It is soon forgotten,
// because a dismissed dialog also reads as blocked, and "Ask every time" in
// Settings lifts a block without a sign.
const LAST_REFUSAL = 'device:camera-refusal';
const REFUSAL_MEMORY = 10 * MINUTE;

interface Refusal {
  access: CameraAccess;
  at: number;
}

async function recentRefusal(): Promise<CameraAccess | null> {
  const stored = await AsyncStorage.getItem(LAST_REFUSAL);
  const refusal: Refusal | null = stored ? JSON.parse(stored) : null;
  return refusal && Math.abs(Date.now() - refusal.at) < REFUSAL_MEMORY
    ? refusal.access
    : null;
}

/** A phone's check is quick, so no earlier answer is kept. */
export const knownCameraAccess = (): CameraAccess | null => null;

/** Never prompts. */
export async function checkCamera(): Promise<CameraAccess> {
  const access = ACCESS[await check(CAMERA)];
  return access === 'denied' ? ((await recentRefusal()) ?? 'unasked') : access;
}

export async function requestCamera(): Promise<CameraAccess> {
  const access = ACCESS[await request(CAMERA)];
  if (access !== 'granted') {
    const refusal: Refusal = {access, at: Date.now()};
    await AsyncStorage.setItem(LAST_REFUSAL, JSON.stringify(refusal));
  }
  return access;
}

export const openAppSettings: (() => Promise<void>) | null = () =>
  openSettings('application');
