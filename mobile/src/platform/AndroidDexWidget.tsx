import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import { type ColorToken, PALETTES } from '~/components/ui/palette';
import type { WidgetContent, WidgetState } from '~/lib/widgetContent';

/**
 * Shows no photo or place, because the library serves the rendered widget from a content provider
 * that other apps can read.
 */
function AndroidDexWidget({
  content,
  theme,
}: {
  content: WidgetContent;
  theme: keyof typeof PALETTES;
}) {
  // Every palette value is a hex color.
  const palette = PALETTES[theme] as Record<ColorToken, HexColor>;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={[content.title, content.caption, content.streakText].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 16,
        backgroundColor: palette.surface,
      }}
    >
      <TextWidget
        text={content.streakText}
        maxLines={1}
        truncate="END"
        style={{
          paddingHorizontal: 10,
          paddingVertical: 4,
          borderRadius: 16,
          backgroundColor: content.hasStreak ? palette.primary : palette.inset,
          color: content.hasStreak ? palette.white : palette.secondary,
          fontSize: 12,
          fontWeight: '600',
        }}
      />
      <FlexWidget>
        <TextWidget
          text={content.title}
          maxLines={2}
          truncate="END"
          style={{
            color: palette.main,
            fontSize: 18,
            fontWeight: '600',
            fontStyle: content.isTitleItalic ? 'italic' : 'normal',
          }}
        />
        <TextWidget
          text={content.caption}
          maxLines={1}
          truncate="END"
          style={{ color: palette.caption, fontSize: 12 }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function renderWidgetThemes({ content }: WidgetState) {
  return {
    light: <AndroidDexWidget content={content} theme="light" />,
    dark: <AndroidDexWidget content={content} theme="dark" />,
  };
}
