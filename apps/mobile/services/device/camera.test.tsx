import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));

/** Returns the props that the native view received. */
function renderViewfinder(props) {
  render(<camera.Viewfinder isTorchOn={false} {...props} />);
  return CameraView.mock.lastCall[0];
}

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedStatus, response) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

it.each([
  ['iOS', { data: 'NumFac: 1\nCUFE: abc' }],
  ['Android', { data: 'NumFac: 1', raw: 'NumFac: 1\nCUFE: abc' }],
])('reports the whole encoded text of an %s scan', (_platform, scan) => {
  const onScan = jest.fn();

  renderViewfinder({ onScan }).onBarcodeScanned(scan);

  expect(onScan).toHaveBeenCalledWith('NumFac: 1\nCUFE: abc');
});

it('reports a camera that cannot start', () => {
  const onError = jest.fn();

  renderViewfinder({ onError }).onMountError({ message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
