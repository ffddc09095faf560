import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { nativeScanner } from './scanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'refused'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('camera permission %j is %s', async (response, expectedPermission) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as never);

  expect(await nativeScanner.requestPermission()).toBe(expectedPermission);
});

test.each([
  [{ data: 'shortened', raw: 'whole' }, 'whole'],
  [{ data: 'whole' }, 'whole'],
])('scan result %j is read as %j', (result, expectedText) => {
  const onCode = jest.fn();
  render(<nativeScanner.ScannerView isTorchOn={false} onCode={onCode} onCameraError={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', result);

  expect(onCode).toHaveBeenCalledWith(expectedText);
});
