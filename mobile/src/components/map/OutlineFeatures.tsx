import type { Position, RecordPoint } from '@spoorbook/contract';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { getAreaOutline } from '~/lib/area';
import { type Camera, type MapSize, toOffset, toPathOffsets } from '~/lib/map/camera';
import { getEdgeLabels } from '~/lib/map/edgeLabels';
import { getRecordDots } from '~/lib/map/recordDots';

import {
  AREA_FILL_OPACITY,
  CORNER_RADIUS_PIXELS,
  DOT_FILL_OPACITY,
  type MapFeatures,
  STROKE_WIDTH,
} from './mapRenderer';
import { OutlineText } from './OutlineText';
import { usePalette } from '../ui/usePalette';

const LABEL_PIXELS_PER_CHARACTER = 7;
const LABEL_HEIGHT_PIXELS = 18;

function createLinePath(positions: Position[], camera: Camera): string {
  const vertices = toPathOffsets(positions, camera).map(
    ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`,
  );
  return `M${vertices.join('L')}`;
}

/** Returns one path for all dots, which is far cheaper on a phone than an element for each. */
function createDotsPath(points: RecordPoint[], camera: Camera, layerSize: MapSize): string {
  return getRecordDots(points, camera, layerSize)
    .map(({ position, radiusPixels }) => {
      const { x, y } = toOffset(position, camera);
      const diameter = (2 * radiusPixels).toFixed(1);
      // SVG scales an arc's radius up until it spans the end points.
      return `M${(x - radiusPixels).toFixed(1)},${y.toFixed(1)}a1,1 0 0 0 ${diameter},0a1,1 0 0 0 -${diameter},0Z`;
    })
    .join('');
}

interface OutlineFeaturesProps extends MapFeatures {
  camera: Camera;
  layerSize: MapSize;
}

export function OutlineFeatures({
  points = [],
  circle,
  corners = [],
  lines = [],
  camera,
  layerSize,
}: OutlineFeaturesProps) {
  const palette = usePalette();
  const areaStyle = {
    fill: palette.accent,
    fillOpacity: AREA_FILL_OPACITY,
    stroke: palette.accent,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <G strokeLinejoin="round">
      {circle && <Path d={`${createLinePath(getAreaOutline(circle), camera)}Z`} {...areaStyle} />}
      {corners.length > 1 && <Path d={`${createLinePath(corners, camera)}Z`} {...areaStyle} />}
      <Path
        d={lines.map((line) => createLinePath(line, camera)).join('')}
        fill="none"
        stroke={palette.route}
        strokeWidth={STROKE_WIDTH}
      />
      <Path
        d={createDotsPath(points, camera, layerSize)}
        fill={palette.route}
        fillOpacity={DOT_FILL_OPACITY}
      />
      {getEdgeLabels(corners, camera).map(({ position, text }, index) => {
        const { x, y } = toOffset(position, camera);
        const width = (text.length + 2) * LABEL_PIXELS_PER_CHARACTER;
        return (
          <G key={index}>
            <Rect
              transform={`translate(${x - width / 2} ${y - LABEL_HEIGHT_PIXELS / 2})`}
              width={width}
              height={LABEL_HEIGHT_PIXELS}
              rx={LABEL_HEIGHT_PIXELS / 2}
              fill={palette.surface}
              stroke={palette.accent}
            />
            <OutlineText x={x} y={y + 4} fill={palette.main} fontSize={11} textAnchor="middle">
              {text}
            </OutlineText>
          </G>
        );
      })}
      {toPathOffsets(corners, camera).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={CORNER_RADIUS_PIXELS}
          fill={palette.primary}
          stroke={palette.white}
          strokeWidth={STROKE_WIDTH}
        />
      ))}
    </G>
  );
}
