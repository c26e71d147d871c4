import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';

import type { Camera, CameraPermission } from '../Camera';
import { CodeScanner } from './CodeScanner';

// The library's `denied` means that the prompt can still be shown. On Android, `check` never
// returns `blocked`; only `request` does.
const CAMERA_PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

const NATIVE_PERMISSION: Permission =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const camera: Camera = {
  getPermission: async () => CAMERA_PERMISSION_BY_STATUS[await check(NATIVE_PERMISSION)],
  requestPermission: async () => CAMERA_PERMISSION_BY_STATUS[await request(NATIVE_PERMISSION)],
  openSettings: () => openSettings('application'),
  CodeScanner,
};
