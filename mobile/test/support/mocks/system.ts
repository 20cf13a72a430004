// Replaces the native modules of links, quick actions, widgets, tasks and the splash screen.

import { NativeModules } from 'react-native';

jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  initial: undefined,
  addListener: jest.fn(() => ({ remove: () => undefined })),
}));

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-widgets', () => {
  const { Directory, Paths } = jest.requireActual('expo-file-system');
  const directory = new Directory(Paths.document, '../app-group/ExpoWidgets');
  directory.create({ intermediates: true, idempotent: true });
  const widget = { updateTimeline: jest.fn() };
  return { widgetsDirectory: directory.uri, createWidget: jest.fn(() => widget) };
});

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
};
