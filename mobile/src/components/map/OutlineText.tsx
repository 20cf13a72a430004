import { Platform } from 'react-native';
import { Text as SvgText, type TextProps } from 'react-native-svg';

/** A browser draws SVG text in a serif font by default. Phones use the system font. */
const FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif' });

interface OutlineTextProps extends Pick<TextProps, 'fill' | 'fontSize' | 'textAnchor'> {
  x: number;
  y: number;
  children: string;
}

export function OutlineText(props: OutlineTextProps) {
  return <SvgText fontFamily={FONT_FAMILY} {...props} />;
}
