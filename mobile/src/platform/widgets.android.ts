import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAME, type WidgetState } from '~/lib/widgetContent';

import { renderWidgetThemes } from './AndroidDexWidget';

export async function updateWidgets(loadState: () => Promise<WidgetState>): Promise<void> {
  const state = await loadState();
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: () => renderWidgetThemes(state),
  });
}

/** Registers the headless task that Android runs for a new or resized widget, and every hour. */
export function registerWidgetTask(loadState: () => Promise<WidgetState>): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(renderWidgetThemes(await loadState()));
  });
}
