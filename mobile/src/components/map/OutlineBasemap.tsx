import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Camera, MapSize } from '~/lib/map/camera';
import { getMeridians, getParallels } from '~/lib/map/scale';
import { getCountryNames, getLandPaths } from '~/lib/map/worldOutline';

import { OutlineText } from './OutlineText';
import { usePalette } from '../ui/usePalette';

/** The outlines are accurate to a few kilometres. Closer up, they would show coastal land as sea. */
export const MAX_COASTLINE_ZOOM = 10.5;

interface OutlineBasemapProps {
  camera: Camera;
  /** The visible part of the layer. Grid labels stand along its edges. */
  size: MapSize;
  layerSize: MapSize;
}

export const OutlineBasemap = memo(function OutlineBasemap({
  camera,
  size,
  layerSize,
}: OutlineBasemapProps) {
  const palette = usePalette();
  const hasCoastline = camera.zoom <= MAX_COASTLINE_ZOOM;
  const meridians = getMeridians(camera, layerSize);
  const parallels = getParallels(camera, layerSize);
  const gridPath = [
    ...meridians.map(({ offset }) => `M${offset},${-layerSize.height / 2}v${layerSize.height}`),
    ...parallels.map(({ offset }) => `M${-layerSize.width / 2},${offset}h${layerSize.width}`),
  ].join('');

  return (
    <G>
      {hasCoastline && (
        <Path
          d={getLandPaths(camera, layerSize).join('')}
          fill={palette.land}
          stroke={palette.caption}
          strokeOpacity={0.6}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      )}
      <Path d={gridPath} fill="none" stroke={palette.caption} strokeOpacity={0.2} />
      <G fill={palette.caption}>
        {meridians.map(({ offset, label }) => (
          <OutlineText key={offset} x={offset + 3} y={12 - size.height / 2} fontSize={9}>
            {label}
          </OutlineText>
        ))}
        {parallels.map(({ offset, label }) => (
          <OutlineText key={offset} x={4 - size.width / 2} y={offset - 3} fontSize={9}>
            {label}
          </OutlineText>
        ))}
        {hasCoastline &&
          getCountryNames(camera, layerSize).map(({ name, x, y }) => (
            <OutlineText key={name} x={x} y={y} fontSize={11} textAnchor="middle">
              {name}
            </OutlineText>
          ))}
      </G>
    </G>
  );
});
