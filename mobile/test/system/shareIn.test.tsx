import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import * as Sharing from 'expo-sharing';

import { App } from '~/App';
import { loadJobSummaries } from '~/stores/jobs';
import { loadTrayPhotos } from '~/stores/tray';

import { openSystemLink } from './linking';
import { createImageFile } from '../support/images';

jest.mock('expo-linking', () => jest.requireActual('./linking'));

let pendingPayloads: Sharing.ResolvedSharePayload[] = [];

function createPayload(shareType: Sharing.ShareType, file: { uri: string; name: string }) {
  return {
    shareType,
    value: file.uri,
    contentUri: file.uri,
    contentType: 'file' as const,
    contentMimeType: null,
    contentSize: null,
    originalName: file.name,
  };
}

async function createImagePayload() {
  return createPayload('image', await createImageFile());
}

async function createPdfPayload() {
  return createPayload('file', await createImageFile(Buffer.from('%PDF-1.7\n'), 'report.pdf'));
}

function sendShare(payloads: Sharing.ResolvedSharePayload[]): void {
  pendingPayloads = payloads;
  openSystemLink('spoorbook://expo-sharing');
}

function waitForImport(): Promise<void> {
  return waitFor(() => expect(pendingPayloads).toEqual([]));
}

beforeEach(() => {
  jest.clearAllMocks();
  pendingPayloads = [];
  jest.mocked(Sharing.getSharedPayloads).mockImplementation(() => pendingPayloads);
  jest
    .mocked(Sharing.getResolvedSharedPayloadsAsync)
    .mockImplementation(async () => pendingPayloads);
  jest.mocked(Sharing.clearSharedPayloads).mockImplementation(() => {
    pendingPayloads = [];
  });
});

it('adds the images that launched the app to the tray', async () => {
  sendShare([await createImagePayload(), await createImagePayload()]);
  await renderAsync(<App />);

  expect(await screen.findByRole('button', { name: 'Crop photo 2' })).toBeOnTheScreen();
});

it('returns to Identify when a share arrives on another screen', async () => {
  openSystemLink('spoorbook://badges');
  await renderAsync(<App />);
  await screen.findByText('First find');
  const payload = await createImagePayload();

  act(() => sendShare([payload]));

  expect(await screen.findByRole('button', { name: 'Crop photo 1' })).toBeOnTheScreen();
  expect(screen.queryByText('First find')).toBeNull();
});

it('imports a share once, although it raises several events', async () => {
  await renderAsync(<App />);
  await screen.findByText('What did you see?');
  const payload = await createImagePayload();

  act(() => {
    sendShare([payload]);
    openSystemLink('spoorbook://expo-sharing');
  });
  await waitForImport();

  expect(Sharing.getResolvedSharedPayloadsAsync).toHaveBeenCalledTimes(1);
  expect(await act(loadTrayPhotos)).toHaveLength(1);
});

it('keeps a second share that arrives while the first is being imported', async () => {
  const [firstPayload, secondPayload] = [await createImagePayload(), await createImagePayload()];
  jest.mocked(Sharing.getResolvedSharedPayloadsAsync).mockImplementationOnce(async () => {
    sendShare([secondPayload]);
    return [firstPayload];
  });
  sendShare([firstPayload]);
  await renderAsync(<App />);

  expect(await screen.findByRole('button', { name: 'Crop photo 2' })).toBeOnTheScreen();
});

it('rejects a shared PDF with a message and creates no job', async () => {
  sendShare([await createPdfPayload()]);
  await renderAsync(<App />);

  expect(await screen.findByText(/report\.pdf isn’t a photo/)).toBeOnTheScreen();
  expect(await act(loadJobSummaries)).toEqual([]);
  expect(await act(loadTrayPhotos)).toEqual([]);
});

it('keeps the image of a mixed share and explains the other file', async () => {
  sendShare([await createPdfPayload(), await createImagePayload()]);
  await renderAsync(<App />);

  expect(await screen.findByText(/report\.pdf isn’t a photo/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Crop photo 1' })).toBeOnTheScreen();
});

it('rejects a shared link without resolving it', async () => {
  sendShare([createPayload('url', { uri: 'https://example.invalid/fox', name: 'fox' })]);
  await renderAsync(<App />);

  expect(await screen.findByText(/^That isn’t a photo/)).toBeOnTheScreen();
  expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
