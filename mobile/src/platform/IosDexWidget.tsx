import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  aspectRatio,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  italic,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { PALETTES } from '~/components/ui/palette';
import type { WidgetContent } from '~/lib/widgetContent';

/** WidgetKit renders its placeholder without props. */
interface IosDexWidgetProps {
  content?: WidgetContent;
  palettes?: typeof PALETTES;
  photoUri?: string;
}

/**
 * Babel replaces this function with its source, which the widget extension evaluates. It can use
 * only its parameters and the imports from `@expo/ui`, and no syntax that needs a Babel helper,
 * such as spread.
 */
export function IosDexWidget(props: IosDexWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const { content, palettes, photoUri } = props;
  if (content === undefined || palettes === undefined) {
    return <Image systemName="pawprint" modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const palette = palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const pictureSize = isSmall ? 44 : 116;
  const pictureFrame = frame({ width: pictureSize, height: pictureSize });
  const titleModifiers = [
    font({ textStyle: isSmall ? 'subheadline' : 'title3', weight: 'semibold' }),
    foregroundStyle(palette.main),
    lineLimit(2),
    minimumScaleFactor(0.7),
  ];

  const picture = photoUri ? (
    <Image
      uiImage={photoUri}
      modifiers={[
        resizable(),
        aspectRatio({ contentMode: 'fill' }),
        pictureFrame,
        clipShape('roundedRectangle', 8),
        accessibilityHidden(),
      ]}
    />
  ) : (
    <Image
      systemName="pawprint"
      size={pictureSize * 0.6}
      color={palette.accent}
      modifiers={[pictureFrame, accessibilityHidden()]}
    />
  );

  return (
    <HStack
      spacing={16}
      modifiers={[
        padding({ all: 14 }),
        containerBackground(palette.surface, 'widget'),
        widgetURL(content.url),
      ]}
    >
      {!isSmall && picture}
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
      >
        {isSmall && picture}
        <Text modifiers={content.isTitleItalic ? titleModifiers.concat(italic()) : titleModifiers}>
          {content.title}
        </Text>
        <Text
          modifiers={[
            font({ textStyle: 'caption' }),
            foregroundStyle(palette.caption),
            lineLimit(1),
          ]}
        >
          {content.caption}
        </Text>
        <Spacer minLength={0} />
        <HStack spacing={4}>
          <Image
            systemName={content.hasStreak ? 'flame.fill' : 'flame'}
            size={13}
            color={content.hasStreak ? palette.favourite : palette.caption}
            modifiers={[accessibilityHidden()]}
          />
          <Text
            modifiers={[
              font({ textStyle: 'footnote', weight: 'medium' }),
              foregroundStyle(palette.secondary),
              lineLimit(1),
              minimumScaleFactor(0.7),
            ]}
          >
            {content.streakText}
          </Text>
        </HStack>
      </VStack>
    </HStack>
  );
}
