import type { WidgetState } from '~/lib/widgetContent';

export async function updateWidgets(_loadState: () => Promise<WidgetState>): Promise<void> {
  // Browsers have no widgets.
}

export function registerWidgetTask(_loadState: () => Promise<WidgetState>): void {
  // Browsers have no widgets.
}
