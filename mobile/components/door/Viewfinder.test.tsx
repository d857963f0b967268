import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { renderInApp } from '@/test/render';
import { Viewfinder } from './Viewfinder';

jest.mock('expo-camera', () => ({
  CameraView: (props) =>
    require('react').createElement('CameraView', { ...props, testID: 'camera' }),
  useCameraPermissions: jest.fn(),
}));

const recheck = jest.fn();
const permit = (status) =>
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ status, granted: status === 'granted' }, jest.fn(), recheck]);

test('the back camera reads QR codes with the torch, and stops when it is not in front', async () => {
  permit('granted');
  const onCode = jest.fn();
  renderInApp(<Viewfinder inFront torch onCode={onCode} />);
  const camera = await screen.findByTestId('camera');
  expect(camera.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
  fireEvent(camera, 'barcodeScanned', { data: 'code' });
  expect(onCode).toHaveBeenCalledWith('code');
  screen.rerender(<Viewfinder inFront={false} torch onCode={onCode} />);
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a refused camera offers Settings, and is checked again on the way back', async () => {
  permit('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderInApp(<Viewfinder inFront={false} torch={false} onCode={jest.fn()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(recheck).not.toHaveBeenCalled();
  screen.rerender(<Viewfinder inFront torch={false} onCode={jest.fn()} />);
  expect(recheck).toHaveBeenCalledTimes(1);
});
