import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { BadgeCode } from '~/lib/badge';

import { usePalette } from './ui/usePalette';

const HEXAGON_PATH = 'M48 7 83.5 27.5v41L48 89 12.5 68.5v-41Z';
const INNER_HEXAGON_PATH = 'M48 11 80 29.5v37L48 85 16 66.5v-37Z';

/** Each emblem is drawn in a 96 × 96 view box, and inherits its fill and stroke colors. */
const ARTWORK: Record<BadgeCode, { color: string; emblem: ReactNode }> = {
  firstFind: {
    color: '#008284',
    emblem: (
      <G strokeWidth={0}>
        <Ellipse cx={41.5} cy={35} rx={5} ry={7} />
        <Ellipse cx={54.5} cy={35} rx={5} ry={7} />
        <Ellipse cx={31} cy={46} rx={4.5} ry={6} />
        <Ellipse cx={65} cy={46} rx={4.5} ry={6} />
        <Path d="M48 46c-6 0-7 6-11 10-5 5-1 11 4 10 5-1.5 9-1.5 14 0 5 1 9-5 4-10-4-4-5-10-11-10Z" />
      </G>
    ),
  },
  tenSpecies: {
    color: '#4F46E5',
    emblem: (
      <G fill="none" strokeWidth={6}>
        <Path d="m29 40 8-6v28" />
        <Ellipse cx={57} cy={48} rx={9} ry={14} />
      </G>
    ),
  },
  weekStreak: {
    color: '#EA580C',
    emblem: (
      <Path
        strokeWidth={0}
        fillRule="evenodd"
        d="M47 24c2 10 17 16 17 30a16 16 0 0 1-32 0c0-6 3-10 6-14 1 3 2 4 4 5-1-8 0-15 5-21ZM42 49v4h8l-6 12h4.5L55 52v-3Z"
      />
    ),
  },
  familyCollector: {
    color: '#4D7C0F',
    emblem: (
      <G strokeWidth={3}>
        <Path
          fill="none"
          d="M48 70V30M48 63c-9 0-16-4-19-11M48 63c9 0 16-4 19-11M48 53c-7-2-12-8-13-16M48 53c7-2 12-8 13-16"
        />
        <Circle cx={48} cy={28} r={3.5} />
        <Circle cx={35} cy={36} r={3.5} />
        <Circle cx={61} cy={36} r={3.5} />
        <Circle cx={28} cy={50} r={3.5} />
        <Circle cx={68} cy={50} r={3.5} />
      </G>
    ),
  },
};

interface BadgeArtProps {
  code: BadgeCode;
  size: number;
  isLocked?: boolean;
}

export function BadgeArt({ code, size, isLocked = false }: BadgeArtProps) {
  const palette = usePalette();
  const background = isLocked ? palette.outline : ARTWORK[code].color;
  const foreground = isLocked ? palette.caption : palette.white;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G strokeLinejoin="round" strokeLinecap="round" fill={foreground} stroke={foreground}>
          <Path d={HEXAGON_PATH} fill={background} stroke={background} strokeWidth={10} />
          <Path d={INNER_HEXAGON_PATH} fill="none" strokeWidth={1.5} strokeOpacity={0.45} />
          {ARTWORK[code].emblem}
        </G>
      </Svg>
    </View>
  );
}
