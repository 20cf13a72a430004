/** The name under which app.config.ts declares the widget on both platforms. */
export const WIDGET_NAME = 'DexWidget';

/** Holds no null or undefined, because iOS stores it in a property list. */
export interface WidgetContent {
  streakText: string;
  hasStreak: boolean;
  title: string;
  isTitleItalic: boolean;
  caption: string;
  /** The link that a tap opens. */
  url: string;
}

export interface WidgetState {
  content: WidgetContent;
  /** Replaces `content` when the streak lapses. Undefined without a streak. */
  lapse: { date: Date; content: WidgetContent } | undefined;
  photoFileName: string | undefined;
}
