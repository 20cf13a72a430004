import { Directory, File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { PALETTES } from '~/components/ui/palette';
import { WIDGET_NAME, type WidgetState } from '~/lib/widgetContent';

import { IosDexWidget } from './IosDexWidget';
import { readPhotoFile } from './photoFiles';

// The iOS implementation.

/** Leaves only `fileName` in the app group, where the extension can read it. Returns its URI. */
async function replaceWidgetPhoto(fileName: string | undefined): Promise<string | undefined> {
  const directory = new Directory(widgetsDirectory);
  directory.list().forEach((item) => item.delete());
  if (fileName === undefined) {
    return undefined;
  }
  const bytes = await readPhotoFile(fileName);
  if (bytes === undefined) {
    return undefined;
  }
  const file = new File(directory, fileName);
  file.write(bytes);
  return file.uri;
}

export async function updateWidgets(loadState: () => Promise<WidgetState>): Promise<void> {
  const { content, lapse, photoFileName } = await loadState();
  const photoUri = await replaceWidgetPhoto(photoFileName);
  const timeline = [{ date: new Date(), content }, ...(lapse ? [lapse] : [])];
  createWidget(WIDGET_NAME, IosDexWidget).updateTimeline(
    timeline.map((item) => ({
      date: item.date,
      props: { content: item.content, palettes: PALETTES, ...(photoUri && { photoUri }) },
    })),
  );
}

export function registerWidgetTask(_loadState: () => Promise<WidgetState>): void {
  // WidgetKit follows the timeline without starting the app.
}
