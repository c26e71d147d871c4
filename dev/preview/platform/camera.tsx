import type { Camera, CameraPermission } from '../../../src/platform/Camera';
import { BrowserCodeScanner } from '../components/BrowserCodeScanner';
import { showSystemDialog } from '../components/showSystemDialog';
import { CAMERA_PERMISSION_KEY } from '../protocol';

const PERMISSIONS: CameraPermission[] = ['granted', 'undetermined', 'blocked', 'unavailable'];

function readPermission(): CameraPermission {
  const storedValue = localStorage.getItem(CAMERA_PERMISSION_KEY);
  return PERMISSIONS.find(permission => permission === storedValue) ?? 'undetermined';
}

async function promptForPermission(title: string): Promise<void> {
  const permission = await showSystemDialog(
    title,
    <>
      <button value="granted">Allow</button>
      <button value="blocked">Don’t allow</button>
    </>,
  );
  if (permission) {
    localStorage.setItem(CAMERA_PERMISSION_KEY, permission);
  }
}

export const camera: Camera = {
  async getPermission() {
    return readPermission();
  },
  async requestPermission() {
    if (readPermission() === 'undetermined') {
      await promptForPermission('Allow Classmark to use the camera?');
    }
    return readPermission();
  },
  async openSettings() {
    await promptForPermission('System settings: camera');
    // On a phone, leaving the settings brings the app back to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  CodeScanner: BrowserCodeScanner,
};
