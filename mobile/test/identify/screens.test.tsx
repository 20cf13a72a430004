import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { App } from '~/App';
import { getPhotoFileName } from '~/lib/photo';
import { deletePhotoFile } from '~/platform/photoFiles';
import { loadTrayPhotos } from '~/stores/tray';

import { Camera } from '../support/camera';
import { createImage } from '../support/images';
import { addTrayPhoto } from '../support/jobs';
import { setScenario } from '../support/standIns';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
}));

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => Camera.requestCameraPermissionsAsync.mockClear());

it('does not ask for the camera permission at launch', async () => {
  render(<App />);
  await screen.findByRole('button', { name: 'Turn on camera' });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('opens system settings from the banner when the camera is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  render(<App />);
  await pressButton('Turn on camera');
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('identifies a photo from the camera', async () => {
  render(<App />);
  await pressButton('Turn on camera');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Crop photo 1' });
  await act(async () => fireEvent.press(screen.getByLabelText('Identify')));
  expect(await screen.findByText('82%')).toBeOnTheScreen();
});

it('stops the camera when another screen opens', async () => {
  render(<App />);
  await pressButton('Turn on camera');
  await screen.findByTestId('camera-preview', { includeHiddenElements: true });
  await pressButton('0 queued');
  await screen.findByText('Nothing waiting');
  expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
});

it('crops with the buttons alone', async () => {
  await addTrayPhoto(createImage(600, 600));
  render(<App />);
  for (const name of ['Crop photo 1', 'Zoom in', 'Move frame right', 'Move frame up', 'Use crop']) {
    await pressButton(name);
  }
  await screen.findByRole('button', { name: 'Crop photo 1' });
  expect(await loadTrayPhotos()).toMatchObject([
    { crop: { x: 200, y: 0, width: 400, height: 400 } },
  ]);
});

it('shows a placeholder for a photo whose file is missing', async () => {
  await deletePhotoFile(getPhotoFileName((await addTrayPhoto()).id, 'thumbnail'));
  render(<App />);
  expect(await screen.findByLabelText('Photo missing')).toBeOnTheScreen();
});

it.each([
  ['loading', /The model is getting ready/],
  ['unavailable', /This server has no identification model/],
] as const)('explains that the model is %s', async (identify, message) => {
  const labels = { ready: 0, total: 0 };
  setScenario({ getHealth: { response: { database: 'ready', ask: 'ready', identify, labels } } });
  render(<App />);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
