import { waitFor } from '@testing-library/react-native';
import { addDays, startOfToday, subMinutes } from 'date-fns';
import { Directory } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';
import { AppRegistry, Platform } from 'react-native';

import { PALETTES } from '~/components/ui/palette';
import { registerApp } from '~/registerApp';
import { getApiClients } from '~/stores/apiClients';
import { deleteEntryPermanently } from '~/stores/entries';
import { loadEntryForm, saveEntryForm } from '~/stores/entryForm';
import { startWidgetUpdates } from '~/stores/widgets';
import { deleteEverything } from '~/stores/wipe';

import { getIosTimeline, renderIosLayout, renderWidget } from './renderWidget';
import { GREY_HERON, RED_FOX } from '../../../dev/stand-ins/taxa';
import { exportArchive, restoreArchive } from '../support/archives';
import { requireValue } from '../support/requireValue';
import { seedEntriesWithPhotos } from '../support/userData';

let stopWidgetUpdates: () => void;

function expectWidgetText(text: string): Promise<void> {
  return waitFor(() => expect(renderWidget()).toContain(text));
}

async function saveSighting(taxon = RED_FOX, photoCount = 1): Promise<string> {
  const [entryId] = await seedEntriesWithPhotos([{ taxon, photoCount }]);
  await expectWidgetText(requireValue(taxon.commonName));
  return requireValue(entryId);
}

beforeEach(async () => {
  jest.clearAllMocks();
  stopWidgetUpdates = startWidgetUpdates();
  await expectWidgetText('No animals yet');
});

afterEach(() => {
  stopWidgetUpdates();
  jest.useRealTimers();
});

it('opens Identify from the empty state', () => {
  expect(renderWidget()).toContain('spoorbook://identify');
});

it('shows the streak after a save', async () => {
  await saveSighting();
  expect(renderWidget()).toContain('Streak: 1 day');
});

it('opens the latest entry', async () => {
  await saveSighting();
  const entryId = await saveSighting(GREY_HERON);
  expect(renderWidget()).toContain(`spoorbook://entry/${entryId}`);
});

it.each(['light', 'dark'] as const)('uses the %s palette', (colorScheme) => {
  expect(renderWidget({ colorScheme })).toContain(PALETTES[colorScheme].caption);
});

it('refreshes after an edit', async () => {
  const form = requireValue(await loadEntryForm({ entryId: await saveSighting() }));
  await saveEntryForm(form, { ...form.baseValues, date: '2019-05-31' });
  await expectWidgetText('31 May 2019');
});

it('shows the previous entry after a deletion', async () => {
  await saveSighting();
  await deleteEntryPermanently(await saveSighting(GREY_HERON));
  await expectWidgetText('Red Fox');
});

it('is cleared by a wipe', async () => {
  await saveSighting();
  await deleteEverything();
  await expectWidgetText('No animals yet');
  expect(renderWidget()).toContain('Streak: 0 days');
});

it('refreshes after a restore', async () => {
  await saveSighting();
  const archive = await exportArchive();
  await deleteEverything();
  await expectWidgetText('No animals yet');

  await restoreArchive(archive);
  await expectWidgetText('Red Fox');
});

if (Platform.OS === 'ios') {
  it('schedules the lapse of the streak for the midnight after a missed day', async () => {
    await saveSighting();
    const lapseDate = addDays(startOfToday(), 2);
    expect(renderWidget({ date: subMinutes(lapseDate, 1) })).toContain('Streak: 1 day');
    expect(renderWidget({ date: lapseDate })).toContain('Streak: 0 days');
  });

  it.each(['systemSmall', 'systemMedium'] as const)(
    'shows the photo in %s',
    async (widgetFamily) => {
      await saveSighting();
      const [photoFile] = new Directory(widgetsDirectory).list();
      expect(renderWidget({ widgetFamily })).toContain(requireValue(photoFile).uri);
    },
  );

  it('deletes its copy of the photo in a wipe', async () => {
    await saveSighting();
    await deleteEverything();
    await expectWidgetText('No animals yet');
    expect(new Directory(widgetsDirectory).list()).toEqual([]);
  });

  it('passes no null or undefined, which a property list cannot hold', async () => {
    await saveSighting(RED_FOX, 0);
    expect(JSON.stringify(getIosTimeline(), (_key, value) => value ?? null)).not.toContain('null');
  });

  it('renders a placeholder without props', () => {
    expect(renderIosLayout({}, {})).toContain('pawprint');
  });
} else {
  it('shows a lapsed streak at a periodic update, without mounting the app', async () => {
    await saveSighting();
    const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    registerApp(getApiClients());
    const [, getTask] = requireValue(registerHeadlessTask.mock.lastCall);

    jest.useFakeTimers({ now: addDays(new Date(), 2), advanceTimers: true });
    await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'DexWidget', widgetId: 1 });

    expect(renderWidget()).toContain('Streak: 0 days');
  });
}
