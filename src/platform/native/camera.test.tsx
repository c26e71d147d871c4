import { act, renderAsync } from '@testing-library/react-native';

import type { CodeScannerProps } from '../Camera';
import { camera } from './camera';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));

const permissions = jest.requireMock('react-native-permissions');
const visionCamera = jest.requireMock('react-native-vision-camera');

const getCameraProps = () => visionCamera.Camera.mock.lastCall[0];

async function renderScanner(device: { hasTorch: boolean } | undefined) {
  visionCamera.getDefaultCameraDevice.mockResolvedValue(device);
  const props: CodeScannerProps = {
    isActive: true,
    isTorchOn: true,
    onCodeDetected: jest.fn(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  await renderAsync(<camera.CodeScanner {...props} />);
  return props;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the permission status %p to %p', async (status, expectedPermission) => {
  permissions.request.mockResolvedValue(status);

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

it('reports each code that has a value', async () => {
  const { onCodeDetected } = await renderScanner({ hasTorch: true });
  const [{ onObjectsScanned }] = visionCamera.useObjectOutput.mock.lastCall;

  onObjectsScanned([{ value: undefined }, { value: 'T-1a2b3c4d' }]);

  expect(jest.mocked(onCodeDetected).mock.calls).toEqual([['T-1a2b3c4d']]);
});

it('is unavailable on a device without a back camera', async () => {
  const { onUnavailable } = await renderScanner(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('is unavailable when the camera fails to start', async () => {
  const { onUnavailable } = await renderScanner({ hasTorch: true });

  getCameraProps().onError(new Error('camera in use'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('stays available after an error in a started camera', async () => {
  const { onUnavailable } = await renderScanner({ hasTorch: true });
  act(() => getCameraProps().onStarted());

  getCameraProps().onError(new Error('torch command superseded'));

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('sets no torch mode before the camera starts', async () => {
  await renderScanner({ hasTorch: true });

  expect(getCameraProps().torchMode).toBeUndefined();
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %p sets the torch mode to %p', async (hasTorch, expectedMode) => {
  await renderScanner({ hasTorch });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(expectedMode);
});
