import { runInNewContext } from 'node:vm';

import { render } from '@testing-library/react-native';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';
import { jsx, jsxs } from 'react/jsx-runtime';
import { NativeModules, Platform } from 'react-native';

interface WidgetOptions {
  colorScheme?: 'light' | 'dark';
  /** iOS only. */
  widgetFamily?: 'systemSmall' | 'systemMedium';
  /** iOS only. */
  date?: Date;
}

export function getIosTimeline(): WidgetTimelineEntry[] {
  return jest.mocked(createWidget).mock.results[0]?.value.updateTimeline.mock.lastCall?.[0] ?? [];
}

/** Evaluates the layout's source as the widget extension does, without the app's modules. */
export function renderIosLayout(props: object | undefined, environment: WidgetOptions): string {
  const layoutSource = jest.mocked(createWidget).mock.lastCall?.[1];
  const renderLayout = runInNewContext(`(${String(layoutSource)})`, {
    ...jest.requireActual('@expo/ui/swift-ui'),
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    _jsx: jsx,
    _jsxs: jsxs,
  });
  return JSON.stringify(render(renderLayout(props, environment)).toJSON());
}

/** Returns, as JSON, the tree of native views that the current platform's widget shows. */
export function renderWidget(options: WidgetOptions = {}): string {
  const { colorScheme = 'light', widgetFamily = 'systemSmall', date = new Date() } = options;
  if (Platform.OS === 'android') {
    return JSON.stringify(NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0][colorScheme]);
  }
  const entry = getIosTimeline().findLast((candidate) => candidate.date <= date);
  return renderIosLayout(entry?.props, { colorScheme, widgetFamily, date });
}
