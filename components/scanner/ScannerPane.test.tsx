import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp } from '@/dev/jest/app';
import { addDog } from '@/dev/jest/records';
import { openSystemSettings } from '@/lib/device/system-settings';

let mockPermission;
const mockCheck = jest.fn();
const mockTakePicture = jest.fn(async () => ({ uri: 'raw.jpg' }));

jest.mock('@/lib/device/photos', () => ({
  ...jest.requireActual('@/lib/device/photos'),
  shrinkPhoto: async () => '/9j/',
}));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: () => [mockPermission, jest.fn(), mockCheck],
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }), []);
      return <View testID="camera" {...props} />;
    },
  };
});
jest.mock('@/lib/device/system-settings', () => ({ openSystemSettings: jest.fn() }));

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const camera = () => screen.queryByTestId('camera', { includeHiddenElements: true });
const setAppState = (state) =>
  act(() => {
    AppState.currentState = state;
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

async function openScanner(status) {
  mockPermission = { status, granted: status === 'granted' };
  await addDog();
  await openApp('/translate');
  await screen.findByRole('button', { name: 'Choose a photo' });
}

test('the camera is released behind another tab or app, and comes back with the torch off', async () => {
  await openScanner('granted');
  await press('Turn the torch on');
  await press('Zoom in');
  expect(camera().props).toMatchObject({ enableTorch: true, zoom: 0.1, facing: 'back' });

  await press('Home', 'tab');
  expect(camera()).toBeNull();
  await press('Translate', 'tab');
  await setAppState('background');
  expect(camera()).toBeNull();
  await setAppState('active');
  expect(camera().props.enableTorch).toBe(false);
});

test('the shutter waits for the camera, and with no Supabase the scan says so', async () => {
  await openScanner('granted');
  await press('Take photo');
  expect(mockTakePicture).not.toHaveBeenCalled();
  await act(() => camera().props.onCameraReady());
  await press('Take photo');
  expect(await screen.findByText('Online features are not set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Guided reading' })).toBeOnTheScreen();
});

test('a refused camera leads to the phone’s settings', async () => {
  await openScanner('denied');
  await press('Settings');
  expect(openSystemSettings).toHaveBeenCalled();
});
